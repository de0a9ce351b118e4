import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { ContentType } from '@/components/contentTypes';
import { FormInput } from '@/components/FormInput';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TypeFilter } from '@/components/TypeFilter';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme';
import { MiniPlayer } from '@/features/player/MiniPlayer';

import { MAX_QUERY_LENGTH } from './searchApi';
import { SearchResults } from './SearchResults';
import { queryUsed } from './searchSlice';
import { SearchSuggestions } from './SearchSuggestions';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 180;

export function SearchScreen() {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [type, setType] = useState<ContentType>();
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);

  function selectQuery(selectedQuery: string) {
    setText(selectedQuery);
    dispatch(queryUsed(selectedQuery));
    Keyboard.dismiss();
  }

  const header = (
    <ScreenHeader navigation="back">
      <FormInput
        autoFocus
        isLabelHidden
        label="Search Tangent"
        placeholder="Titles, ideas, quotes"
        icon={Search}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => dispatch(queryUsed(query))}
        style={styles.input}
        trailing={
          text !== '' && (
            <IconButton icon={X} label="Clear search" variant="plain" onPress={() => setText('')} />
          )
        }
      />
    </ScreenHeader>
  );

  return (
    <Screen accessory={<MiniPlayer />} header={header}>
      <TypeFilter value={type} onChange={setType} />
      {query && debouncedQuery ? (
        <SearchResults
          query={debouncedQuery}
          type={type}
          onClearType={() => setType(undefined)}
          onClearQuery={() => setText('')}
          onOpenResult={() => selectQuery(query)}
        />
      ) : (
        <SearchSuggestions onSelect={selectQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Cancels the header's gap before its empty action area.
  input: { marginRight: -spacing.sm },
});
