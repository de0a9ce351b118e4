import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, tones, useIsNarrow, type Tone } from '@/theme';

import { AppText } from './AppText';
import type { ButtonAction } from './buttonTypes';
import { Icon, type LucideIcon } from './Icon';
import { PillButton } from './PillButton';
import { SurfaceCard } from './SurfaceCard';

interface StatusBannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function StatusBanner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  style,
}: StatusBannerProps) {
  const isNarrow = useIsNarrow();
  return (
    <SurfaceCard
      tone={tone}
      isCompact
      role="status"
      aria-live="polite"
      style={[styles.banner, style]}
    >
      <Icon icon={icon} color={tones[tone].foreground} />
      <View style={styles.text}>
        <AppText variant="subtitle">{title}</AppText>
        {message ? <AppText variant="bodySmall">{message}</AppText> : null}
        {action && isNarrow && <PillButton {...action} style={styles.stackedAction} />}
      </View>
      {action && !isNarrow && <PillButton {...action} />}
    </SurfaceCard>
  );
}

interface OfflineBannerProps extends Pick<StatusBannerProps, 'message' | 'style'> {
  onRetry?: () => void;
}

export function OfflineBanner({ onRetry, ...bannerProps }: OfflineBannerProps) {
  return (
    <StatusBanner
      {...bannerProps}
      icon={WifiOff}
      title="You're offline"
      action={onRetry && { label: 'Retry', icon: RefreshCw, onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
  stackedAction: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
