import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormInput } from '@/components/FormInput';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { OfflineBanner } from '@/components/StatusBanner';
import { TextButton } from '@/components/TextButton';
import { invalidateCollections } from '@/features/collections/collectionsApi';
import { CollectionsHeaderActions } from '@/features/collections/CollectionsHeaderActions';
import { CollectionsTab } from '@/features/collections/CollectionsTab';
import { useIsOnline } from '@/features/connectivity/hooks';
import { DownloadsTab } from '@/features/downloads/DownloadsTab';
import { selectDownloads } from '@/features/downloads/selectors';
import { ExportHighlightsButton } from '@/features/export/ExportHighlightsButton';
import { pullRequested } from '@/features/sync/replicaSlice';
import { selectIsLibraryLoaded } from '@/features/sync/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { HighlightsTab } from './HighlightsTab';
import { SavedTab } from './SavedTab';

const MAX_QUERY_LENGTH = 200;
const SYNC_MESSAGE = 'Your changes will sync when you’re back.';
const TABS = [
  { value: 'saved', label: 'Saved', offlineMessage: SYNC_MESSAGE },
  { value: 'highlights', label: 'Highlights', offlineMessage: SYNC_MESSAGE },
  { value: 'collections', label: 'Collections', offlineMessage: 'Reconnect to edit collections.' },
  { value: 'downloads', label: 'Downloads', offlineMessage: 'Finished downloads still play.' },
] as const;

export function LibraryScreen() {
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams<{ tab?: string }>();
  const { value: tab, offlineMessage } = TABS.find(({ value }) => value === params.tab) ?? TABS[0];
  const isOnline = useIsOnline();
  const isLoaded = useAppSelector(selectIsLibraryLoaded);
  const hasDownloads = useAppSelector((state) => selectDownloads(state).length > 0);
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query ?? '');
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && (tab !== 'downloads' || !hasDownloads)) setIsEditing(false);
  const isSearchable = tab === 'saved' || tab === 'highlights';
  // A new list starts at its top, where the first matches appear.
  const listKey = query === null ? 'all' : 'matches';

  useFocusEffect(
    useCallback(() => {
      dispatch(pullRequested());
      dispatch(invalidateCollections());
    }, [dispatch]),
  );

  const header =
    isSearchable && query !== null ? (
      <ScreenHeader actions={<TextButton label="Cancel" onPress={() => setQuery(null)} />}>
        <FormInput
          autoFocus
          isLabelHidden
          label="Search your library"
          placeholder={tab === 'saved' ? 'Titles and authors' : 'Highlights and notes'}
          icon={Search}
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenHeader>
    ) : (
      <ScreenHeader
        title="Library"
        actions={
          <>
            {tab === 'highlights' && <ExportHighlightsButton />}
            {isSearchable && (
              <IconButton icon={Search} label="Search your library" onPress={() => setQuery('')} />
            )}
            {tab === 'collections' && <CollectionsHeaderActions />}
            {tab === 'downloads' && hasDownloads && (
              <PillButton
                label={isEditing ? 'Done' : 'Edit'}
                onPress={() => setIsEditing(!isEditing)}
              />
            )}
          </>
        }
      />
    );

  return (
    <Screen edges={['top']} header={header}>
      <View style={styles.controls}>
        <SegmentedControl
          options={TABS}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
        {!isOnline && isLoaded && <OfflineBanner message={offlineMessage} />}
      </View>
      {tab === 'saved' && <SavedTab key={listKey} query={deferredQuery} />}
      {tab === 'highlights' && <HighlightsTab key={listKey} query={deferredQuery} />}
      {tab === 'collections' && <CollectionsTab />}
      {tab === 'downloads' && <DownloadsTab isEditing={isEditing} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
