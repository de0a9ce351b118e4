import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AdminItem } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { FilterChip } from '@/components/FilterChip';
import { FormInput } from '@/components/FormInput';
import { InlineError } from '@/components/InlineError';
import { useGetTopicsQuery } from '@/features/session/sessionApi';
import { spacing } from '@/theme';

import { useUpdateAdminItemMutation } from '../api/itemsApi';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { EditSheet, MAX_TITLE_LENGTH } from './EditSheet';
import { useTextFields } from './useTextFields';

const LONG_FIELDS = {
  teaserText: { label: 'Hook', maxLength: 200 },
  summary: { label: 'Summary', maxLength: 2000 },
};

interface ItemSheetProps {
  item: AdminItem;
  onClose: () => void;
}

export function TitleSheet({ item, onClose }: ItemSheetProps) {
  const [updateItem] = useUpdateAdminItemMutation();
  const form = useTextFields({ title: item.title, creator: item.creator ?? '' });
  return (
    <EditSheet
      title="Edit title"
      hasChanges={form.hasChanges}
      validate={() => form.applyValidation(form.values.title ? {} : { title: 'Add a title.' })}
      onSave={() => updateItem({ itemId: item.id, changes: form.changes }).unwrap()}
      onClose={onClose}
    >
      <FormInput label="Title" maxLength={MAX_TITLE_LENGTH} {...form.getInputProps('title')} />
      <FormInput
        label="Author or show"
        maxLength={MAX_TITLE_LENGTH}
        {...form.getInputProps('creator')}
      />
    </EditSheet>
  );
}

export function LongTextSheet(props: ItemSheetProps & { field: keyof typeof LONG_FIELDS }) {
  const { item, field, onClose } = props;
  const { label, maxLength } = LONG_FIELDS[field];
  const [updateItem] = useUpdateAdminItemMutation();
  const form = useTextFields({ teaserText: item.teaserText, summary: item.summary });
  return (
    <EditSheet
      title={`Edit ${label.toLowerCase()}`}
      hasChanges={form.hasChanges}
      onSave={() => updateItem({ itemId: item.id, changes: form.changes }).unwrap()}
      onClose={onClose}
    >
      <FormInput
        multiline
        isLabelHidden
        label={label}
        numberOfLines={field === 'summary' ? 8 : 4}
        maxLength={maxLength}
        {...form.getInputProps(field)}
      />
      <AppText variant="caption" align="right">
        {form.values[field].length} of {maxLength} characters
      </AppText>
    </EditSheet>
  );
}

export function TopicsSheet({ item, onClose }: ItemSheetProps) {
  const topicsQuery = useGetTopicsQuery();
  const [updateItem] = useUpdateAdminItemMutation();
  const [topics, setTopics] = useState(item.topics);

  function toggleTopic(id: string): void {
    setTopics(topics.includes(id) ? topics.filter((other) => other !== id) : [...topics, id]);
  }

  return (
    <EditSheet
      title="Edit topics"
      hasChanges={topics.join() !== item.topics.join()}
      validate={() => topics.length > 0}
      onSave={() => updateItem({ itemId: item.id, changes: { topics } }).unwrap()}
      onClose={onClose}
    >
      {!topicsQuery.data && <QueryPlaceholder isCompact query={topicsQuery} />}
      <View style={styles.topics}>
        {topicsQuery.data?.map(({ id, name }) => (
          <FilterChip
            key={id}
            role="checkbox"
            label={name}
            isSelected={topics.includes(id)}
            onPress={() => toggleTopic(id)}
            style={styles.topic}
          />
        ))}
      </View>
      {topics.length === 0 && <InlineError message="Pick at least one topic." />}
    </EditSheet>
  );
}

const styles = StyleSheet.create({
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  topic: { paddingHorizontal: spacing.md },
});
