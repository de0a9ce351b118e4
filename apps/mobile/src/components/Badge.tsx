import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, radii, spacing, tones, useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type LucideIcon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <AppText
        variant="caption"
        weight="extraBold"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
});
