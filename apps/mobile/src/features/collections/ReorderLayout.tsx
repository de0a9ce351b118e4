import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { DragScrollView } from '@/components/reorder/DragScrollView';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/theme';

type ReorderLayoutProps<Item> = ComponentProps<typeof ReorderableList<Item>> & {
  title: string;
  onDone: () => void;
};

/** A whole screen for reordering. Each move is saved when it is made. */
export function ReorderLayout<Item>({ title, onDone, ...listProps }: ReorderLayoutProps<Item>) {
  return (
    <Screen
      header={
        <ScreenHeader
          navigation="back"
          title={title}
          onNavigate={onDone}
          actions={<PillButton label="Done" onPress={onDone} />}
        />
      }
    >
      <DragScrollView contentContainerStyle={styles.content}>
        <ReorderableList {...listProps} />
      </DragScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs },
});
