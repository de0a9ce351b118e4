import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import type { Plan } from '@/services/billingService';
import { radii, spacing } from '@/theme';

import { BillingTimeline } from './BillingTimeline';
import { PlanOption } from './PlanOption';
import { getSavingPercent } from './planText';

interface PaywallOfferProps {
  plans: readonly Plan[];
  selectedPlan: Plan;
  onSelect: (planId: string) => void;
}

export function PaywallOffer({ plans, selectedPlan, onSelect }: PaywallOfferProps) {
  return (
    <View style={styles.offer}>
      <BillingTimeline plan={selectedPlan} />
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={getSavingPercent(plan, plans)}
            isSelected={plan.id === selectedPlan.id}
            onPress={() => onSelect(plan.id)}
          />
        ))}
      </View>
    </View>
  );
}

export function PaywallOfferSkeleton() {
  return (
    <SkeletonGroup style={styles.offer}>
      <View style={styles.skeletonSteps}>
        <Skeleton width="60%" height={18} />
        {(['70%', '80%', '65%'] as const).map((width) => (
          <View key={width} style={styles.skeletonStep}>
            <Skeleton width={36} height={36} />
            <Skeleton width={width} />
          </View>
        ))}
      </View>
      <View style={styles.plans}>
        <Skeleton height={94} radius={radii.compactCard} style={styles.skeletonPlan} />
        <Skeleton height={94} radius={radii.compactCard} style={styles.skeletonPlan} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  skeletonSteps: { gap: spacing.lg, paddingTop: spacing.md, paddingHorizontal: spacing.xs },
  skeletonStep: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonPlan: { flex: 1 },
});
