import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { CONTENT_TYPE_IDS, CONTENT_TYPES, type ContentType } from './contentTypes';
import { FilterChip } from './FilterChip';

interface TypeFilterProps {
  /** `undefined` selects "All". */
  value: ContentType | undefined;
  onChange: (type: ContentType | undefined) => void;
}

/** The All, Listen, Read, Watch and Know chips. Includes the screen margin. */
export function TypeFilter({ value, onChange }: TypeFilterProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Content type"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        label="All"
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
        style={styles.chip}
      />
      {CONTENT_TYPE_IDS.map((type) => (
        <FilterChip
          key={type}
          label={CONTENT_TYPES[type].filterLabel}
          icon={CONTENT_TYPES[type].icon}
          iconColor={CONTENT_TYPES[type].foreground}
          isSelected={value === type}
          onPress={() => onChange(type)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: 5, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  chip: { flexGrow: 1 },
});
