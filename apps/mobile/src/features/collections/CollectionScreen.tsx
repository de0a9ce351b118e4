import { useLocalSearchParams } from 'expo-router';
import FolderX from 'lucide-react-native/icons/folder-x';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { CollectionDetail } from './CollectionDetail';
import { CollectionsPlaceholder } from './CollectionsPlaceholder';
import { useCollections } from './hooks';

export function CollectionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { collections } = useCollections();
  const collection = collections?.find((entry) => entry.id === id);
  if (collection) return <CollectionDetail collection={collection} />;

  return (
    <Screen isScrollable header={<ScreenHeader navigation="back" />}>
      {collections ? (
        <EmptyState
          icon={FolderX}
          title="This collection was deleted"
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <CollectionsPlaceholder />
      )}
    </Screen>
  );
}
