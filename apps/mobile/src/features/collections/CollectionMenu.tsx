import Crown from 'lucide-react-native/icons/crown';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { mapFailure } from '@/api/failure';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { openPaywall } from '@/features/navigation/openPaywall';

import { CollectionNameSheet } from './CollectionNameSheet';
import { useDeleteCollectionMutation } from './collectionsApi';
import type { Collection } from './hooks';

interface CollectionMenuProps {
  collection: Collection;
  onClose: () => void;
  onDeleted?: () => void;
}

/** A menu sheet, and the sheets for renaming and deleting that it leads to. */
export function CollectionMenu({ collection, onClose, onDeleted }: CollectionMenuProps) {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const [deleteCollection, { error, isLoading }] = useDeleteCollectionMutation();

  async function confirmDeletion() {
    if ((await deleteCollection(collection.id)).error) return;
    onClose();
    onDeleted?.();
  }

  function openUpgrade() {
    onClose();
    openPaywall('collection_read_only');
  }

  if (step === 'rename') return <CollectionNameSheet collection={collection} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmSheet
        isOpen
        isDestructive
        icon={Trash}
        title="Delete this collection?"
        message={`This deletes “${collection.name}”. Your saved items and highlights stay.`}
        confirmLabel="Delete collection"
        cancelLabel="Keep it"
        isLoading={isLoading}
        error={error && mapFailure(error).message}
        onConfirm={() => void confirmDeletion()}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isOpen title={collection.name} onClose={onClose}>
      <ListGroup>
        {collection.readOnly ? (
          <SettingsRow icon={Crown} label="Go Premium to edit" onPress={openUpgrade} />
        ) : (
          <SettingsRow icon={Pencil} label="Rename" onPress={() => setStep('rename')} />
        )}
        <SettingsRow icon={Trash} tone="danger" label="Delete" onPress={() => setStep('delete')} />
      </ListGroup>
    </Sheet>
  );
}
