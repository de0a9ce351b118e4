import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigateBack';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { LibraryItemRow } from '@/features/library/LibraryItemRow';
import { LibraryList } from '@/features/library/LibraryList';
import { openPaywall } from '@/features/navigation/openPaywall';
import { MiniPlayer } from '@/features/player/MiniPlayer';

import { AddItemsSheet } from './AddItemsSheet';
import { CollectionItemsEditor } from './CollectionItemsEditor';
import { CollectionMenu } from './CollectionMenu';
import { CollectionSummary } from './CollectionSummary';
import { useCollectionItems, type Collection } from './hooks';

export function CollectionDetail({ collection }: { collection: Collection }) {
  const { name, cards, readOnly } = collection;
  const { toggleItem } = useCollectionItems();
  const [mode, setMode] = useState<'view' | 'menu' | 'add' | 'edit'>('view');
  const sections = useMemo(() => [{ entries: cards }], [cards]);
  const resetMode = () => setMode('view');
  const startAdding = () => (readOnly ? openPaywall('collection_read_only') : setMode('add'));

  if (mode === 'edit' && !readOnly) {
    return <CollectionItemsEditor collection={collection} onDone={resetMode} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          navigation="back"
          actions={
            <>
              {!readOnly && cards.length > 0 && (
                <PillButton label="Edit" onPress={() => setMode('edit')} />
              )}
              <IconButton
                icon={Ellipsis}
                label={`Options for ${name}`}
                onPress={() => setMode('menu')}
              />
            </>
          }
        />
      }
    >
      <LibraryList
        sections={sections}
        getKey={(card) => card.id}
        renderEntry={(card) => (
          <LibraryItemRow card={card} onRemove={() => toggleItem(collection, card)} />
        )}
        header={<CollectionSummary collection={collection} onAddItems={startAdding} />}
        emptyState={
          <EmptyState
            icon={FolderOpen}
            title={name}
            message="Nothing here yet. Start with something you’ve saved."
            action={{ label: 'Add items', icon: Plus, onPress: startAdding }}
          />
        }
      />
      <MiniPlayer />
      {mode === 'add' && <AddItemsSheet collection={collection} onClose={resetMode} />}
      {mode === 'menu' && (
        <CollectionMenu collection={collection} onClose={resetMode} onDeleted={navigateBack} />
      )}
    </Screen>
  );
}
