import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

import { getProgressAccessibilityProps } from './progressValue';

interface StepIndicatorProps {
  /** The current step, counted from 1. */
  step: number;
  stepCount: number;
  style?: StyleProp<ViewStyle>;
}

export function StepIndicator({ step, stepCount, style }: StepIndicatorProps) {
  const styles = useStyles();
  return (
    <View
      {...getProgressAccessibilityProps(step / stepCount, `Step ${step} of ${stepCount}`)}
      style={[styles.row, style]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < step && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.outline },
  reached: { backgroundColor: colors.progressForeground },
}));
