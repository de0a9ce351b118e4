import * as v from 'valibot';

import { baseApi } from '@/api/baseApi';
import type { Card, CollectionList, CollectionRecord } from '@/api/generated/schema';
import { enableOfflineCache } from '@/api/offlineCache';
import { cardShape } from '@/api/shapes';

export const FREE_COLLECTION_COUNT = 3;
export const MAX_NAME_LENGTH = 60;
export const MAX_ITEM_COUNT = 200;

interface CollectionChange extends Pick<CollectionRecord, 'id' | 'name' | 'itemIds'> {
  /** The card of an item that this change adds, so that it shows before the list is refetched. */
  addedCard?: Card;
}

const collectionListShape = v.object({
  items: v.array(v.object({ id: v.string(), name: v.string(), itemIds: v.array(v.string()) })),
  cards: v.array(cardShape),
});

function patchCollections(recipe: (list: CollectionList) => void) {
  return queryApi.util.updateQueryData('getCollections', undefined, recipe);
}

const queryApi = baseApi.enhanceEndpoints({ addTagTypes: ['Collections'] }).injectEndpoints({
  endpoints: (build) => ({
    getCollections: build.query<CollectionList, void>({
      query: () => '/collections',
      providesTags: ['Collections', 'Tier'],
    }),
  }),
});

/** Changes to an existing collection show at once and are undone if the request fails. */
export const collectionsApi = queryApi.injectEndpoints({
  endpoints: (build) => ({
    saveCollection: build.mutation<CollectionRecord, CollectionChange>({
      query: ({ id, name, itemIds }) => ({
        method: 'PUT',
        url: '/collections',
        data: { id, name, itemIds },
      }),
      invalidatesTags: ['Collections'],
      async onQueryStarted({ id, name, itemIds, addedCard }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          patchCollections(({ items, cards }) => {
            const collection = items.find((entry) => entry.id === id);
            if (collection) Object.assign(collection, { name, itemIds });
            if (addedCard) cards.push(addedCard);
          }),
        );
        const result = await queryFulfilled.catch(patch.undo);
        if (!result) return;
        dispatch(
          patchCollections(({ items }) => {
            if (!items.some((entry) => entry.id === id)) items.push(result.data);
          }),
        );
      },
    }),
    reorderCollections: build.mutation<void, string[]>({
      query: (ids) => ({ method: 'PUT', url: '/collections/order', data: { ids } }),
      invalidatesTags: ['Collections'],
      onQueryStarted(ids, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          patchCollections(({ items }) => {
            items.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
    deleteCollection: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/collections/${id}` }),
      invalidatesTags: ['Collections'],
    }),
  }),
});

enableOfflineCache(collectionsApi.endpoints.getCollections, collectionListShape);

export const invalidateCollections = () => collectionsApi.util.invalidateTags(['Collections']);

export const {
  useGetCollectionsQuery,
  useSaveCollectionMutation,
  useReorderCollectionsMutation,
  useDeleteCollectionMutation,
} = collectionsApi;
