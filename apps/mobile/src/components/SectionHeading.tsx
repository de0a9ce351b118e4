import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '@/theme';

import { AppText } from './AppText';
import type { ButtonAction } from './buttonTypes';
import { TextButton } from './TextButton';

interface SectionHeadingProps {
  title: string;
  variant?: 'title' | 'overline';
  action?: ButtonAction;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({
  title,
  variant = 'title',
  action,
  trailing,
  style,
}: SectionHeadingProps) {
  const isOverline = variant === 'overline';
  return (
    <View style={[styles.row, isOverline && styles.overlineRow, style]}>
      <AppText role="heading" variant={isOverline ? 'overline' : 'titleSmall'} style={styles.title}>
        {title}
      </AppText>
      {trailing}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: 2,
  },
  overlineRow: { minHeight: 36, paddingTop: 6, paddingHorizontal: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
