import { ScrollView, StyleSheet } from 'react-native';

import { GroupedList, type GroupedListProps } from '@/components/GroupedList';
import { spacing } from '@/theme';

/** While there are no entries, `emptyState` also replaces the header and the footer. */
export function LibraryList<Entry>({ emptyState, ...listProps }: GroupedListProps<Entry>) {
  if (listProps.sections.some(({ entries }) => entries.length > 0)) {
    return <GroupedList testID="library-list" {...listProps} />;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
      {emptyState}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.sm },
});
