import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { mapFailure } from '@/api/failure';
import type { Card } from '@/api/generated/schema';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormInput } from '@/components/FormInput';
import { RaisedButton } from '@/components/RaisedButton';
import { Sheet } from '@/components/Sheet';

import { MAX_NAME_LENGTH, useSaveCollectionMutation } from './collectionsApi';
import type { Collection } from './hooks';

interface CollectionNameSheetProps {
  /** The collection to rename. Without it the sheet creates one. */
  collection?: Collection;
  /** The first item of a new collection. */
  firstCard?: Card;
  onClose: () => void;
  onSaved?: (name: string) => void;
}

export function CollectionNameSheet(props: CollectionNameSheetProps) {
  const { collection, firstCard, onClose, onSaved } = props;
  const [saveCollection, { isLoading }] = useSaveCollectionMutation();
  // A retry reuses the id, so a lost response cannot create a duplicate.
  const [initial] = useState(() => collection ?? { id: randomUUID(), name: '' });
  const [name, setName] = useState(initial.name);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const trimmedName = name.trim();
  const hasUnsavedChanges = trimmedName !== '' && trimmedName !== initial.name;

  async function submitName() {
    if (!trimmedName) return setErrorMessage('Give your collection a name.');
    const { error } = await saveCollection({
      id: initial.id,
      name: trimmedName,
      itemIds: collection?.itemIds ?? (firstCard ? [firstCard.id] : []),
      addedCard: firstCard,
    });
    const failure = error && mapFailure(error);
    if (failure && failure.kind !== 'limit') return setErrorMessage(failure.message);
    onClose();
    if (!failure) onSaved?.(trimmedName);
  }

  return (
    <>
      <Sheet
        isOpen
        title={collection ? 'Rename collection' : 'New collection'}
        hasUnsavedChanges={hasUnsavedChanges}
        onClose={hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <FormInput
          autoFocus
          label="Name"
          placeholder="Slow Sundays"
          returnKeyType="done"
          maxLength={MAX_NAME_LENGTH}
          defaultValue={initial.name}
          error={errorMessage}
          onChangeText={(text) => {
            setName(text);
            setErrorMessage(null);
          }}
          onSubmitEditing={() => void submitName()}
        />
        <RaisedButton
          label={collection ? 'Save name' : 'Create collection'}
          isLoading={isLoading}
          onPress={() => void submitName()}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title="Discard this name?"
        message={`You haven’t saved “${trimmedName}”.`}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
