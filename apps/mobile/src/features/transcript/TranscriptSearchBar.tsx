import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FormInput } from '@/components/FormInput';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/theme';

import type { TranscriptSearch } from './useTranscriptSearch';

const MAX_QUERY_LENGTH = 100;

export function TranscriptSearchBar({ search }: { search: TranscriptSearch }) {
  const { query, pattern, matchCount, matchIndex, changeQuery, moveSelection } = search;
  const buttonProps = { variant: 'neutral', size: 36, disabled: matchCount === 0 } as const;

  return (
    <FormInput
      autoFocus
      isLabelHidden
      selectTextOnFocus
      label="Find in transcript"
      placeholder="Find a word"
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChangeText={changeQuery}
      style={styles.input}
      trailing={
        <View style={styles.navigation}>
          {pattern && (
            <AppText role="status" aria-live="polite" variant="caption">
              {matchCount > 0 ? `${matchIndex + 1} of ${matchCount}` : 'No match'}
            </AppText>
          )}
          <IconButton
            {...buttonProps}
            icon={ChevronUp}
            label="Previous match"
            onPress={() => moveSelection(-1)}
          />
          <IconButton
            {...buttonProps}
            icon={ChevronDown}
            label="Next match"
            onPress={() => moveSelection(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  navigation: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
