import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durations, MIN_TOUCH_TARGET, radii } from '@/theme';

import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface AppSwitchProps {
  /** The name that screen readers announce. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function AppSwitch({ label, value, onValueChange, disabled }: AppSwitchProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.select }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      haptic="selection"
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 46, padding: 3, borderRadius: radii.full, backgroundColor: colors.inputOutline },
  activeTrack: { backgroundColor: colors.actionBackground },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    backgroundColor: colors.actionForeground,
  },
}));
