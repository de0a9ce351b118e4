import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { PromotionCard } from './PromotionCard';
import { RaisedButton } from './RaisedButton';
import { SurfaceCard } from './SurfaceCard';
import { TextButton } from './TextButton';

interface UpgradePromptProps {
  title: string;
  /** Shown by the prominent variant only. */
  subtitle?: string;
  message: string;
  actionLabel?: string;
  onPress: () => void;
  variant?: 'prominent' | 'subtle';
  style?: StyleProp<ViewStyle>;
}

export function UpgradePrompt({
  title,
  subtitle,
  message,
  actionLabel = 'See Premium',
  onPress,
  variant = 'prominent',
  style,
}: UpgradePromptProps) {
  if (variant === 'subtle') {
    return (
      <SurfaceCard tone="accent" style={[styles.subtleCard, style]}>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="bodySmall" style={styles.subtleMessage}>
          {message}
        </AppText>
        <TextButton label={actionLabel} trailingIcon={ArrowRight} onPress={onPress} />
      </SurfaceCard>
    );
  }
  return (
    <PromotionCard icon={Lock} title={title} subtitle={subtitle} style={style}>
      <AppText color="inverseForeground">{message}</AppText>
      <RaisedButton variant="inverse" label={actionLabel} onPress={onPress} />
    </PromotionCard>
  );
}

const styles = StyleSheet.create({
  subtleCard: { alignItems: 'flex-start', paddingBottom: spacing.xs },
  subtleMessage: { marginTop: spacing.xs },
});
