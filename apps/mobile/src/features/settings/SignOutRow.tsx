import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { SettingsRow } from '@/components/SettingsRow';
import { StatusBanner } from '@/components/StatusBanner';
import { signOut } from '@/features/session/sessionThunks';
import { selectPendingCount } from '@/features/sync/outboxSlice';
import { formatCount } from '@/formatting';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const pendingCount = useAppSelector(selectPendingCount);
  const [isOpen, setIsOpen] = useState(false);
  const hasUnsentChanges = pendingCount > 0;
  return (
    <>
      <SettingsRow
        icon={LogOut}
        tone="neutral"
        label="Sign out"
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        icon={LogOut}
        title="Sign out?"
        message="Your library stays in your account. Downloads and settings are removed from this phone."
        confirmLabel={hasUnsentChanges ? 'Sign out and lose changes' : 'Sign out'}
        cancelLabel="Stay signed in"
        isDestructive={hasUnsentChanges}
        onConfirm={() => void dispatch(signOut())}
      >
        {hasUnsentChanges && (
          <StatusBanner
            icon={CloudOff}
            title={`${formatCount(pendingCount, 'change')} not synced yet`}
            message="Reconnect before you sign out to keep your latest saves, highlights and progress."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
