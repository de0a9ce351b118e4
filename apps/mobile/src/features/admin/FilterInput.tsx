import Search from 'lucide-react-native/icons/search';
import type { ComponentProps } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { FormInput } from '@/components/FormInput';
import { useDebouncedValue } from '@/features/search/useDebouncedValue';

const MAX_FILTER_LENGTH = 200;
const DEBOUNCE_DELAY_MS = 250;

export function useDebouncedFilter(text: string): string {
  return useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
}

export function FilterInput(props: ComponentProps<typeof FormInput>) {
  return (
    <FormInput
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_FILTER_LENGTH}
      {...props}
    />
  );
}

export function NoMatchesState({ filter }: { filter: string }) {
  return (
    <EmptyState
      isCompact
      icon={Search}
      title="No matches"
      message={`Nothing here contains “${filter}”. Try fewer words.`}
    />
  );
}
