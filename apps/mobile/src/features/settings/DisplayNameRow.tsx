import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { mapFailure } from '@/api/failure';
import { FormInput } from '@/components/FormInput';
import { RaisedButton } from '@/components/RaisedButton';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { useUpdateUserMutation } from '@/features/session/sessionApi';

const MAX_DISPLAY_NAME_LENGTH = 60;

export function DisplayNameRow({ displayName }: { displayName: string }) {
  const [isOpen, setIsOpen] = useState(false);
  // Kept when the sheet closes, so that a dismissal loses no typing.
  const [draft, setDraft] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [updateUser, { isLoading }] = useUpdateUserMutation();
  const text = draft ?? displayName;

  async function saveName(name: string): Promise<void> {
    if (!name.trim()) return setErrorMessage('Enter a name.');
    const { error } = await updateUser({ displayName: name.trim() });
    if (error) return setErrorMessage(mapFailure(error).message);
    setDraft(null);
    closeSheet();
  }

  function closeSheet(): void {
    setErrorMessage(null);
    setIsOpen(false);
  }

  return (
    <>
      <SettingsRow
        icon={UserRound}
        tone="neutral"
        label="Display name"
        value={displayName}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title="Display name">
        <FormInput
          label="What should we call you?"
          defaultValue={text}
          error={errorMessage}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
          onChangeText={(value) => {
            setDraft(value);
            setErrorMessage(null);
          }}
          onSubmitEditing={({ nativeEvent }) => saveName(nativeEvent.text)}
        />
        <RaisedButton label="Save" isLoading={isLoading} onPress={() => saveName(text)} />
      </Sheet>
    </>
  );
}
