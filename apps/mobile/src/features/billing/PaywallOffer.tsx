import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import type { Plan } from '@/services/billingService';
import { radii, spacing } from '@/theme';

import { BillingTimeline } from './BillingTimeline';
import { PlanOption } from './PlanOption';
import { getSavingPercent } from './planText';

/** Below this height, in points at the default text size, the plans come before the timeline. */
const MIN_HEIGHT_WITHOUT_SCROLLING = 800;

interface PaywallOfferProps {
  plans: readonly Plan[];
  selectedPlan: Plan;
  onSelect: (planId: string) => void;
}

export function PaywallOffer({ plans, selectedPlan, onSelect }: PaywallOfferProps) {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < MIN_HEIGHT_WITHOUT_SCROLLING;
  return (
    <View style={styles.offer}>
      {!isShort && <BillingTimeline plan={selectedPlan} />}
      <View
        role="radiogroup"
        aria-label="Plans"
        style={[styles.plans, isShort && styles.plansAboveTimeline]}
      >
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
      {isShort && <BillingTimeline plan={selectedPlan} />}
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
    justifyContent: 'space-around',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap, marginTop: spacing.md },
  plansAboveTimeline: { marginBottom: spacing.md },
  skeletonSteps: { gap: spacing.lg, paddingTop: spacing.md, paddingHorizontal: spacing.xs },
  skeletonStep: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonPlan: { flex: 1 },
});
