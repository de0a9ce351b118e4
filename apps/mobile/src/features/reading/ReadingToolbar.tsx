import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/theme';

import { TextSizeButton } from './TextSizeButton';

interface ReadingToolbarProps {
  /** From 0 to 1. */
  progress: SharedValue<number>;
  leading: ReactNode;
  /** Shown before the text size button. */
  trailing?: ReactNode;
}

/** The bar below a text. It covers the bottom safe area. */
export function ReadingToolbar({ progress, leading, trailing }: ReadingToolbarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <View style={styles.buttons}>
        {leading}
        <View style={styles.spacer} />
        {trailing}
        <TextSizeButton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.cardBackground },
  track: { height: 3, backgroundColor: colors.outline },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.progressForeground },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  spacer: { flex: 1 },
}));
