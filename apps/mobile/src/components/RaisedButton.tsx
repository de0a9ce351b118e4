import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  durations,
  getHitSlop,
  gradients,
  MAX_CONTROL_FONT_SCALE,
  playHaptic,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '@/theme';

import { AppText } from './AppText';
import type { ButtonProps } from './buttonTypes';
import { Icon, type LucideIcon } from './Icon';

const EDGE_HEIGHT = 4;

const VARIANTS = {
  primary: { face: 'actionBackground', edge: 'actionShadow', content: 'actionForeground' },
  secondary: { face: 'cardBackground', edge: 'outline', content: 'foregroundStrong' },
  inverse: {
    face: 'inverseForeground',
    edge: 'inverseActionShadow',
    content: 'inverseActionForeground',
  },
  danger: { face: 'destructiveBackground', edge: 'destructiveShadow', content: 'actionForeground' },
  disabled: { face: 'controlBackground', edge: 'outline', content: 'foregroundSubtle' },
} as const satisfies Record<string, Record<'face' | 'edge' | 'content', ColorName>>;

const SIZES = {
  large: { height: 52, padding: spacing.lg, text: 'titleSmall', iconSize: 18 },
  small: { height: 36, padding: 14, text: 'controlLabel', iconSize: 16 },
} as const;

interface RaisedButtonProps extends ButtonProps {
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  size?: keyof typeof SIZES;
  trailingIcon?: LucideIcon;
  isIconFilled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function RaisedButton(props: RaisedButtonProps) {
  const {
    label,
    icon,
    trailingIcon,
    variant = 'primary',
    size = 'large',
    disabled,
    isLoading,
  } = props;
  const { colors } = useTheme();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const { face, edge, content } = VARIANTS[disabled ? 'disabled' : variant];
  const { height, padding, text, iconSize } = SIZES[size];
  const faceStyle = {
    minHeight: height,
    paddingHorizontal: padding,
    backgroundColor: colors[face],
  };

  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      testID={props.testID}
      disabled={disabled || isLoading}
      hitSlop={getHitSlop(height + EDGE_HEIGHT)}
      onPressIn={() => offset.set(withTiming(EDGE_HEIGHT, { duration: durations.press }))}
      onPressOut={() => offset.set(withTiming(0, { duration: durations.press }))}
      onPress={() => {
        playHaptic('light');
        props.onPress();
      }}
      style={[styles.button, props.style]}
    >
      <View style={[styles.edge, { backgroundColor: colors[edge] }]} />
      <Animated.View
        style={[
          styles.face,
          faceStyle,
          edge === 'outline' && { borderWidth: 1, borderColor: colors.outline },
          offsetStyle,
        ]}
      >
        {face === 'actionBackground' && (
          <LinearGradient colors={gradients.action} style={StyleSheet.absoluteFill} />
        )}
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && (
            <Icon icon={icon} size={iconSize} color={content} isFilled={props.isIconFilled} />
          )}
          <AppText
            variant={text}
            color={content}
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
          {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={content} />}
        </View>
        {isLoading && <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingBottom: EDGE_HEIGHT, borderRadius: radii.full },
  edge: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.full,
  },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
