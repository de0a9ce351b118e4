import { memo } from 'react';

import type { Card } from '@/api/generated/schema';
import { ToggleIconButton } from '@/components/ToggleIconButton';
import { useAppDispatch } from '@/store/hooks';

import { LibraryItemRow } from './LibraryItemRow';
import { removeSavedItem } from './removeSavedItem';

interface SavedRowProps {
  card: Card;
  onOpenMenu: (card: Card) => void;
}

export const SavedRow = memo(function SavedRow({ card, onOpenMenu }: SavedRowProps) {
  const dispatch = useAppDispatch();
  const removeItem = () => dispatch(removeSavedItem(card));
  return (
    <LibraryItemRow
      card={card}
      onLongPress={() => onOpenMenu(card)}
      onRemove={removeItem}
      unstartedControl={
        <ToggleIconButton
          kind="save"
          variant="plain"
          isActive
          itemTitle={card.title}
          onPress={removeItem}
        />
      }
    />
  );
});
