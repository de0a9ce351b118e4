import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { router } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { RaisedButton } from '@/components/RaisedButton';
import { openPaywall } from '@/features/navigation/openPaywall';

import { CollectionNameSheet } from './CollectionNameSheet';
import { useCollections } from './hooks';

export function CollectionsHeaderActions() {
  const { collections = [], isAtLimit } = useCollections();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      {collections.length > 1 && (
        <IconButton
          icon={ArrowUpDown}
          label="Reorder collections"
          onPress={() => router.push('/collection/order')}
        />
      )}
      <RaisedButton
        size="small"
        icon={Plus}
        label="New"
        accessibilityLabel="New collection"
        onPress={() => (isAtLimit ? openPaywall('collection_limit') : setIsCreating(true))}
      />
      {isCreating && <CollectionNameSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
