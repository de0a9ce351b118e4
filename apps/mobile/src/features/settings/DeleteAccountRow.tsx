import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormInput } from '@/components/FormInput';
import { SettingsRow } from '@/components/SettingsRow';
import { StatusBanner } from '@/components/StatusBanner';
import { useAppDispatch } from '@/store/hooks';

import { deleteAccount } from './deleteAccount';

const CONFIRMATION_TEXT = 'DELETE';

export function DeleteAccountRow() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={Trash2}
        tone="danger"
        label="Delete account"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Mounted only while open, so that the confirmation has to be typed each time. */
function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    const failure = await dispatch(deleteAccount());
    setIsDeleting(false);
    setErrorMessage(failure?.message);
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      onClose={onClose}
      icon={Trash2}
      title="Delete your account?"
      message="Your highlights, collections and history are removed within 30 days. This can't be undone."
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      isConfirmDisabled={text.trim() !== CONFIRMATION_TEXT}
      isLoading={isDeleting}
      error={errorMessage}
      onConfirm={confirmDeletion}
    >
      <StatusBanner
        icon={TriangleAlert}
        title="This doesn't cancel your subscription."
        message="Cancel it separately in your store settings."
      />
      <FormInput
        label={`Type ${CONFIRMATION_TEXT} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setText}
      />
    </ConfirmSheet>
  );
}
