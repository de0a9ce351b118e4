import { navigateBack } from '@/components/navigateBack';

import { CollectionRow } from './CollectionRow';
import { useReorderCollectionsMutation } from './collectionsApi';
import { reportChangeFailure, useCollections } from './hooks';
import { ReorderLayout } from './ReorderLayout';

export function CollectionOrderScreen() {
  const { collections = [] } = useCollections();
  const [reorderCollections] = useReorderCollectionsMutation();
  return (
    <ReorderLayout
      title="Reorder"
      items={collections}
      getKey={({ id }) => id}
      getLabel={({ name }) => name}
      renderItem={(collection) => <CollectionRow collection={collection} />}
      onReorder={(reordered) =>
        reorderCollections(reordered.map(({ id }) => id))
          .unwrap()
          .catch(reportChangeFailure)
      }
      onDone={navigateBack}
    />
  );
}
