import { useMemo } from 'react';
import { toast } from 'sonner-native';

import { mapFailure } from '@/api/failure';
import type { Card, CollectionRecord } from '@/api/generated/schema';
import { useRefetchInForeground } from '@/features/connectivity/hooks';
import { useIsPremium } from '@/features/session/hooks';

import {
  FREE_COLLECTION_COUNT,
  MAX_ITEM_COUNT,
  useGetCollectionsQuery,
  useSaveCollectionMutation,
} from './collectionsApi';

export interface Collection extends CollectionRecord {
  /** In the order of `itemIds`. */
  cards: Card[];
}

/** `collections` is undefined until the first response or its offline copy has loaded. */
export function useCollections() {
  const { data, error, isFetching, refetch } = useGetCollectionsQuery();
  const isPremium = useIsPremium();
  const collections = useMemo(() => {
    const cardsById = new Map(data?.cards.map((card) => [card.id, card]));
    return data?.items.map((record): Collection => ({
      ...record,
      cards: record.itemIds.flatMap((itemId) => cardsById.get(itemId) ?? []),
    }));
  }, [data]);
  return {
    collections,
    failure: error && !isFetching ? mapFailure(error) : undefined,
    isAtLimit: !isPremium && (collections?.length ?? 0) >= FREE_COLLECTION_COUNT,
    refetch: () => void refetch(),
  };
}

/** Keeps the offline copy current without the Library having been opened. */
export function useCollectionsRefresh(): void {
  useRefetchInForeground(useGetCollectionsQuery());
}

/** A 402 needs no message: it has opened the Paywall. */
export function reportChangeFailure(error: unknown): void {
  const { kind, message } = mapFailure(error);
  if (kind !== 'limit') toast.error(`Couldn't save that change. ${message}`);
}

export function useCollectionItems() {
  const [saveCollection] = useSaveCollectionMutation();

  function setItemIds({ id, name }: CollectionRecord, itemIds: string[], addedCard?: Card): void {
    saveCollection({ id, name, itemIds, addedCard }).unwrap().catch(reportChangeFailure);
  }

  function toggleItem(collection: CollectionRecord, card: Card): void {
    const { itemIds } = collection;
    if (itemIds.includes(card.id)) {
      setItemIds(
        collection,
        itemIds.filter((itemId) => itemId !== card.id),
      );
    } else if (itemIds.length >= MAX_ITEM_COUNT) {
      toast.error(`A collection holds up to ${MAX_ITEM_COUNT} items`);
    } else {
      setItemIds(collection, [...itemIds, card.id], card);
    }
  }

  return { setItemIds, toggleItem };
}
