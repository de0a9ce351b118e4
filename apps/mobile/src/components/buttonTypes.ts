import type { StyleProp, ViewStyle } from 'react-native';

import type { LucideIcon } from './Icon';

/** What a container needs to render one of its buttons. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

export interface ButtonProps extends ButtonAction {
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}
