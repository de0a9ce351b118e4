import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, type ColorName } from '@/theme';

import { AppText } from './AppText';
import type { ButtonProps } from './buttonTypes';
import { Icon, type LucideIcon } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps extends ButtonProps {
  color?: ColorName;
  size?: 'small' | 'large';
  trailingIcon?: LucideIcon;
}

export function TextButton(props: TextButtonProps) {
  const { label, icon, trailingIcon, color = 'linkForeground', size = 'small' } = props;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      testID={props.testID}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={[styles.button, props.style]}
    >
      {icon && <Icon icon={icon} size={15} color={color} />}
      <AppText variant={size === 'large' ? 'label' : 'bodySmall'} weight="bold" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
