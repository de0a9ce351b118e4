import { ActivityIndicator } from 'react-native';

import {
  createThemedStyles,
  getHitSlop,
  MAX_CONTROL_FONT_SCALE,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '@/theme';

import { AppText } from './AppText';
import type { ButtonProps } from './buttonTypes';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HEIGHT = 36;

interface PillButtonProps extends ButtonProps {
  color?: ColorName;
  iconColor?: ColorName;
  isLoading?: boolean;
}

export function PillButton(props: PillButtonProps) {
  const { label, icon, color = 'foregroundStrong', iconColor = color, isLoading } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      testID={props.testID}
      disabled={props.disabled || isLoading}
      haptic="light"
      hitSlop={getHitSlop(HEIGHT)}
      onPress={() => props.onPress()}
      style={[styles.pill, props.style]}
    >
      {isLoading && <ActivityIndicator color={colors[iconColor]} />}
      {icon && !isLoading && <Icon icon={icon} size={15} color={iconColor} />}
      <AppText variant="controlLabel" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
}));
