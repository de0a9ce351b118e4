import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { PillButton } from '@/components/PillButton';
import { ReorderableList } from '@/components/ReorderableList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/theme';

type ReorderLayoutProps<Item> = ComponentProps<typeof ReorderableList<Item>> & {
  title: string;
  onDone: () => void;
};

/** A whole screen for reordering. Each move is saved when it is made. */
export function ReorderLayout<Item>({ title, onDone, ...listProps }: ReorderLayoutProps<Item>) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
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
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <ReorderableList {...listProps} scrollRef={scrollRef} />
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs },
});
