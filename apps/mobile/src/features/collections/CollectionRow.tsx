import FolderOpen from 'lucide-react-native/icons/folder-open';

import { CoverThumbnail, THUMBNAIL_SIZE } from '@/components/CoverArt';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatCount, joinDetails } from '@/formatting';

import type { Collection } from './hooks';

interface CollectionRowProps {
  collection: Collection;
}

export function CollectionRow({ collection }: CollectionRowProps) {
  const { name, itemIds, cards, readOnly } = collection;
  const coverCard = cards.find((card) => card.available);
  return (
    <ListRow
      title={name}
      titleVariant="subtitle"
      subtitle={joinDetails(formatCount(itemIds.length, 'item'), readOnly && 'Read-only')}
      leading={
        coverCard ? (
          <CoverThumbnail item={coverCard} />
        ) : (
          <IconTile icon={FolderOpen} size={THUMBNAIL_SIZE} />
        )
      }
    />
  );
}
