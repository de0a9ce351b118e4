import type { StyleProp, ViewStyle } from 'react-native';

import {
  createThemedStyles,
  getHitSlop,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  type ColorName,
} from '@/theme';

import { AppText } from './AppText';
import { Icon, type LucideIcon } from './Icon';
import { Touchable } from './Touchable';

const HEIGHT = 36;

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  iconColor?: ColorName;
  role?: 'radio' | 'checkbox';
  style?: StyleProp<ViewStyle>;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  icon,
  iconColor,
  role = 'radio',
  style,
}: FilterChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'screenBackground' : 'foregroundStrong';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      hitSlop={{ top: getHitSlop(HEIGHT), bottom: getHitSlop(HEIGHT) }}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} size={15} color={isSelected ? color : iconColor} />}
      <AppText variant="controlLabel" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  selected: { borderColor: colors.foregroundStrong, backgroundColor: colors.foregroundStrong },
}));
