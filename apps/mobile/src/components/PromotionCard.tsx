import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { gradients, radii, spacing, useIsNarrow } from '@/theme';

import { AppText } from './AppText';
import type { ButtonProps } from './buttonTypes';
import type { LucideIcon } from './Icon';
import { IconTile } from './IconTile';
import { RaisedButton } from './RaisedButton';

interface PromotionCardProps {
  /** `icon`, `title`, `subtitle` and `trailing` form the first row; `children` follow it. */
  title?: string;
  subtitle?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** A button at the end of the first row, or below it in a narrow window. */
  action?: ButtonProps;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function PromotionCard({
  title,
  subtitle,
  icon,
  trailing,
  action,
  children,
  style,
}: PromotionCardProps) {
  const isNarrow = useIsNarrow();
  const button = action && <RaisedButton {...action} variant="inverse" size="small" />;
  return (
    <LinearGradient
      colors={gradients.promotion}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
      {title ? (
        <View style={styles.row}>
          {icon && <IconTile icon={icon} tone="premium" size={44} />}
          <View style={styles.text}>
            <AppText variant="titleSmall" color="inverseForeground">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="bodySmall" color="inverseForegroundSubtle">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {trailing}
          {!isNarrow && button}
        </View>
      ) : null}
      {isNarrow && button}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radii.full,
    backgroundColor: 'rgba(255, 255, 255, 0.07)',
  },
  largeCircle: { top: -40, right: -60, width: 180, height: 180 },
  smallCircle: { top: 12, right: -44, width: 120, height: 120 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
