import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Share from 'lucide-react-native/icons/share';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useMemo, useState } from 'react';

import type { Card } from '@/api/generated/schema';
import { ActionMenuSheet } from '@/components/ActionMenuSheet';
import { AddToCollectionSheet } from '@/features/collections/AddToCollectionSheet';
import { shareContent } from '@/features/sharing/shareContent';
import { selectInProgressCards, selectSavedCards } from '@/features/sync/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { LibraryList } from './LibraryList';
import { removeSavedItem } from './removeSavedItem';
import { ReplicaEmptyState } from './ReplicaEmptyState';
import { SavedRow } from './SavedRow';
import { createSearchFilter, getCardSearchText } from './searchFilter';

function groupSavedCards(savedCards: Card[], inProgressCards: Card[]) {
  const savedIds = new Set(savedCards.map(({ id }) => id));
  const inProgressIds = new Set(inProgressCards.map(({ id }) => id));
  return [
    { title: 'In progress', entries: inProgressCards.filter(({ id }) => savedIds.has(id)) },
    { title: 'Saved for later', entries: savedCards.filter(({ id }) => !inProgressIds.has(id)) },
  ];
}

export function SavedTab({ query }: { query: string }) {
  const dispatch = useAppDispatch();
  const savedCards = useAppSelector(selectSavedCards);
  const inProgressCards = useAppSelector(selectInProgressCards);
  const filterCards = useMemo(
    () => createSearchFilter(savedCards, getCardSearchText),
    [savedCards],
  );
  const sections = useMemo(
    () => groupSavedCards(filterCards(query), inProgressCards),
    [filterCards, inProgressCards, query],
  );
  const [menuCard, setMenuCard] = useState<Card | null>(null);
  const [collectionCard, setCollectionCard] = useState<Card | null>(null);

  return (
    <>
      <LibraryList
        sections={sections}
        getKey={(card) => card.id}
        renderEntry={(card) => <SavedRow card={card} onOpenMenu={setMenuCard} />}
        emptyState={
          <ReplicaEmptyState
            query={query}
            icon={Bookmark}
            title="Nothing saved yet"
            message="Tap the bookmark on anything you want to come back to."
          />
        }
      />
      {menuCard && (
        <ActionMenuSheet
          isOpen
          title={menuCard.title}
          onClose={() => setMenuCard(null)}
          actions={[
            {
              label: 'Add to collection',
              icon: FolderPlus,
              onPress: () => setCollectionCard(menuCard),
            },
            { label: 'Share', icon: Share, onPress: () => dispatch(shareContent(menuCard)) },
            {
              label: 'Remove from saved',
              icon: BookmarkX,
              isDestructive: true,
              onPress: () => dispatch(removeSavedItem(menuCard)),
            },
          ]}
        />
      )}
      {collectionCard && (
        <AddToCollectionSheet card={collectionCard} onClose={() => setCollectionCard(null)} />
      )}
    </>
  );
}
