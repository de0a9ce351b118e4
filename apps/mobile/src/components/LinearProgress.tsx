import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { gradients, radii, useTheme } from '@/theme';

import { clampProgress, getProgressAccessibilityProps } from './progressValue';

interface LinearProgressProps {
  /** From 0 to 1. */
  progress: number;
  height?: number;
  /** Amber on a translucent track, for gradients and dark artwork. */
  isInverse?: boolean;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function LinearProgress({
  progress,
  height = 5,
  isInverse,
  label,
  style,
}: LinearProgressProps) {
  const { colors } = useTheme();
  const backgroundColor = isInverse ? colors.inverseControlBackground : colors.controlBackground;
  return (
    <View
      {...getProgressAccessibilityProps(progress, label)}
      style={[styles.rounded, { height, backgroundColor }, style]}
    >
      <LinearGradient
        colors={isInverse ? gradients.premium : gradients.progress}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.rounded, { height, width: `${clampProgress(progress) * 100}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radii.full, overflow: 'hidden' },
});
