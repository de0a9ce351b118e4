import { useEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, radii, spacing, useTheme } from '@/theme';

import { ListGroup } from './ListGroup';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.full,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.outline }, style]}
    />
  );
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Animates the skeletons inside it together and announces them once as "Loading". */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durations.shimmer / 2 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, opacityStyle]}>
      {children}
    </Animated.View>
  );
}

/** The loading state of a group of `ContentRow`s. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={48} height={48} radius={radii.thumbnail} />
            <View style={styles.lines}>
              <Skeleton width="75%" />
              <Skeleton width="40%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.gap,
  },
  lines: { flex: 1, gap: spacing.sm },
});
