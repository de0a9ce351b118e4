import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, shadows, spacing, tones, useTheme, type Tone } from '@/theme';

import { Touchable } from './Touchable';

interface SurfaceCardProps extends ViewProps {
  /** Replaces the outline and shadow with a flat tinted background. */
  tone?: Tone;
  isCompact?: boolean;
  onPress?: () => void;
}

export function SurfaceCard({ tone, isCompact, onPress, style, ...viewProps }: SurfaceCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [
    isCompact ? styles.compact : styles.regular,
    tone ? { backgroundColor: colors[tones[tone].background] } : styles.outlined,
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  regular: { padding: spacing.lg, borderRadius: radii.card },
  compact: { padding: spacing.md, borderRadius: radii.compactCard },
  outlined: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.card,
  },
}));
