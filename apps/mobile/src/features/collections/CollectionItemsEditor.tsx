import CircleMinus from 'lucide-react-native/icons/circle-minus';

import type { Card } from '@/api/generated/schema';
import { ContentRow } from '@/components/ContentRow';
import { IconButton } from '@/components/IconButton';

import { useCollectionItems, type Collection } from './hooks';
import { ReorderLayout } from './ReorderLayout';

interface CollectionItemsEditorProps {
  collection: Collection;
  onDone: () => void;
}

export function CollectionItemsEditor({ collection, onDone }: CollectionItemsEditorProps) {
  const { setItemIds, toggleItem } = useCollectionItems();

  function renderItem(card: Card) {
    const removeItem = () => toggleItem(collection, card);
    return (
      <ContentRow
        item={card}
        onRemove={removeItem}
        trailing={
          <IconButton
            icon={CircleMinus}
            label={`Remove ${card.title}`}
            variant="plain"
            color="dangerForeground"
            onPress={removeItem}
          />
        }
      />
    );
  }

  return (
    <ReorderLayout
      title={collection.name}
      items={collection.cards}
      getKey={({ id }) => id}
      getLabel={({ title }) => title}
      renderItem={renderItem}
      onReorder={(cards) =>
        setItemIds(
          collection,
          cards.map(({ id }) => id),
        )
      }
      onDone={onDone}
    />
  );
}
