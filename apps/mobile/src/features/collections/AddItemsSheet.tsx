import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';

import { AppText } from '@/components/AppText';
import { ContentRow } from '@/components/ContentRow';
import { EmptyState } from '@/components/EmptyState';
import { FormInput } from '@/components/FormInput';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import { createSearchFilter, getCardSearchText } from '@/features/library/searchFilter';
import { selectSavedCards } from '@/features/sync/selectors';
import { useAppSelector } from '@/store/hooks';

import { CheckboxRow } from './CheckboxRow';
import { useCollectionItems, type Collection } from './hooks';

/** A sheet renders all of its rows, so the search narrows longer lists. */
const MAX_ROW_COUNT = 30;

interface AddItemsSheetProps {
  collection: Collection;
  onClose: () => void;
}

/** Picks the items of `collection` from the user's saved items. */
export function AddItemsSheet({ collection, onClose }: AddItemsSheetProps) {
  const savedCards = useAppSelector(selectSavedCards);
  const { toggleItem } = useCollectionItems();
  const [query, setQuery] = useState('');
  const filterCards = useMemo(
    () => createSearchFilter(savedCards, getCardSearchText),
    [savedCards],
  );
  const cards = filterCards(query).filter((card) => card.available);

  return (
    <Sheet isOpen title="Add from saved" onClose={onClose}>
      {savedCards.length > 0 && (
        <FormInput
          isLabelHidden
          label="Search saved items"
          placeholder="Search saved items"
          icon={Search}
          autoCorrect={false}
          onChangeText={setQuery}
        />
      )}
      {cards.length === 0 && (
        <EmptyState
          isCompact
          icon={Bookmark}
          title={query ? 'No matches' : 'Nothing saved yet'}
          message="You can also open anything, tap More and choose Add to collection."
        />
      )}
      <ListGroup>
        {cards.slice(0, MAX_ROW_COUNT).map((card) => (
          <CheckboxRow
            key={card.id}
            label={card.title}
            isChecked={collection.itemIds.includes(card.id)}
            onPress={() => toggleItem(collection, card)}
          >
            <ContentRow item={card} />
          </CheckboxRow>
        ))}
      </ListGroup>
      {cards.length > MAX_ROW_COUNT && (
        <AppText variant="caption" align="center">
          Search to find the other {cards.length - MAX_ROW_COUNT}.
        </AppText>
      )}
    </Sheet>
  );
}
