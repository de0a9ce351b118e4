import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { durations, useTheme, type ColorName } from '@/theme';

import { clampProgress, getProgressAccessibilityProps } from './progressValue';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CircularProgressProps {
  /** From 0 to 1. */
  progress: number;
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
  label?: string;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function CircularProgress({
  progress,
  size = 28,
  strokeWidth = 4,
  color = 'progressForeground',
  label,
  children,
}: CircularProgressProps) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const fraction = clampProgress(progress);
  const animatedFraction = useDerivedValue(() =>
    withTiming(fraction, { duration: durations.progress }),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  const ring = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      {...getProgressAccessibilityProps(progress, label)}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.selectionBackground} />
          {fraction > 0 && (
            <AnimatedCircle
              {...ring}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
