import Mail from 'lucide-react-native/icons/mail';

import { SettingsRow } from '@/components/SettingsRow';
import { ExportDataRow, ExportHighlightsRow } from '@/features/export/ExportRows';
import { useCurrentUser } from '@/features/session/hooks';

import { DeleteAccountRow } from './DeleteAccountRow';
import { DisplayNameRow } from './DisplayNameRow';
import { SettingsSection } from './SettingsSection';
import { SignOutRow } from './SignOutRow';

export function AccountSection() {
  const user = useCurrentUser();
  if (!user) return null;
  return (
    <SettingsSection title="Account">
      <DisplayNameRow displayName={user.displayName} />
      <SettingsRow icon={Mail} tone="neutral" label={user.email} />
      <ExportHighlightsRow />
      <ExportDataRow />
      <SignOutRow />
      <DeleteAccountRow />
    </SettingsSection>
  );
}
