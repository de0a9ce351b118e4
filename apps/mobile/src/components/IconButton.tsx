import { StyleSheet } from 'react-native';

import { getHitSlop, radii, useTheme, type ColorName } from '@/theme';

import { Icon, type LucideIcon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  outlined: { background: 'cardBackground', foreground: 'foregroundStrong' },
  plain: { background: undefined, foreground: 'foregroundSubtle' },
  neutral: { background: 'controlBackground', foreground: 'foregroundStrong' },
  tinted: { background: 'selectionBackground', foreground: 'linkForeground' },
  primary: { background: 'actionBackground', foreground: 'actionForeground' },
  translucent: { background: 'inverseControlBackground', foreground: 'inverseForeground' },
  inverse: { background: 'inverseForeground', foreground: 'inverseActionForeground' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: LucideIcon;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  size = 40,
  color,
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      haptic="light"
      hitSlop={getHitSlop(size)}
      {...touchableProps}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        style,
      ]}
    >
      <Icon
        icon={icon}
        size={Math.round(size / 2)}
        color={color ?? foreground}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
