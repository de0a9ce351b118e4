import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { toast } from 'sonner-native';

import type { Card } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { RaisedButton } from '@/components/RaisedButton';
import { Sheet } from '@/components/Sheet';
import { openPaywall } from '@/features/navigation/openPaywall';

import { CheckboxRow } from './CheckboxRow';
import { CollectionNameSheet } from './CollectionNameSheet';
import { CollectionRow } from './CollectionRow';
import { CollectionsPlaceholder } from './CollectionsPlaceholder';
import { useCollectionItems, useCollections } from './hooks';

/** Mount it to open it. Each tap on a collection adds or removes `card` at once. */
export function AddToCollectionSheet({ card, onClose }: { card: Card; onClose: () => void }) {
  const { collections, isAtLimit } = useCollections();
  const { toggleItem } = useCollectionItems();
  const [isCreating, setIsCreating] = useState(false);

  function openUpgrade(reason: string) {
    onClose();
    openPaywall(reason);
  }

  if (isCreating) {
    return (
      <CollectionNameSheet
        firstCard={card}
        onClose={onClose}
        onSaved={(name) => toast.success(`Added to ${name}`)}
      />
    );
  }
  return (
    <Sheet isOpen title="Add to collection" onClose={onClose}>
      {!collections && <CollectionsPlaceholder isCompact />}
      {collections?.length === 0 && <AppText>Start your first collection with this.</AppText>}
      <ListGroup>
        {collections?.map((collection) => (
          <CheckboxRow
            key={collection.id}
            label={collection.name}
            isChecked={collection.itemIds.includes(card.id)}
            onPress={() =>
              collection.readOnly
                ? openUpgrade('collection_read_only')
                : toggleItem(collection, card)
            }
          >
            <CollectionRow collection={collection} />
          </CheckboxRow>
        ))}
      </ListGroup>
      {collections && (
        <RaisedButton
          variant="secondary"
          icon={Plus}
          label="New collection"
          onPress={() => (isAtLimit ? openUpgrade('collection_limit') : setIsCreating(true))}
        />
      )}
    </Sheet>
  );
}
