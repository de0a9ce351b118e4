import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import type { Plan } from '@/services/billingService';
import { createThemedStyles, radii, spacing, useIsNarrow } from '@/theme';

import { describeBillingRate, formatPrice, PERIODS } from './planText';

const MARK_SIZE = 22;

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, savingPercent, isSelected, onPress }: PlanOptionProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.option, isNarrow && styles.fullWidth, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <AppText variant="subtitle">{PERIODS[plan.period].name}</AppText>
        {isSelected ? (
          <IconTile icon={Check} tone="action" size={MARK_SIZE} isRound />
        ) : (
          <View style={styles.emptyMark} />
        )}
      </View>
      <AppText variant="titleMedium">{formatPrice(plan)}</AppText>
      <AppText variant="caption" color="foregroundDefault">
        {describeBillingRate(plan)}
      </AppText>
      {savingPercent > 0 && (
        <Badge label={`Save ${savingPercent}%`} tone="premium" style={styles.badge} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    flexBasis: 130,
    paddingHorizontal: spacing.md,
    paddingTop: 14,
    paddingBottom: spacing.md,
    borderRadius: radii.compactCard,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  fullWidth: { flexBasis: '100%' },
  selected: { borderColor: colors.progressForeground, backgroundColor: colors.selectionBackground },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  emptyMark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
  },
  badge: { position: 'absolute', top: -12, left: spacing.md },
}));
