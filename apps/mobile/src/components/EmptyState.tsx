import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import type { ButtonAction } from './buttonTypes';
import type { LucideIcon } from './Icon';
import { IconTile } from './IconTile';
import { RaisedButton } from './RaisedButton';
import { StateIllustration } from './StateIllustration';
import { TextButton } from './TextButton';

/** In a shorter window, at the default text size, the illustration hides the action. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 600;

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Shows a small icon in place of the illustration, for a section of a screen. */
  isCompact?: boolean;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
  children,
  style,
}: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isSmall = isCompact || height / fontScale < MIN_HEIGHT_FOR_ILLUSTRATION;
  return (
    <View style={[styles.container, style]}>
      {isSmall ? <IconTile icon={icon} size={52} /> : <StateIllustration icon={icon} />}
      <AppText
        role="heading"
        variant={isSmall ? 'titleMedium' : 'titleLarge'}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {message ? (
        <AppText align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <RaisedButton {...action} style={styles.action} />}
      {secondaryAction && <TextButton {...secondaryAction} size="large" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.xs },
  message: { maxWidth: 310 },
  action: { minWidth: 220, marginTop: spacing.md },
});
