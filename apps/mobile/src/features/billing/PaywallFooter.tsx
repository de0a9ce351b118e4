import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineError } from '@/components/InlineError';
import { RaisedButton } from '@/components/RaisedButton';
import { StatusBanner } from '@/components/StatusBanner';
import { TextButton } from '@/components/TextButton';
import { useOpenLegalPage } from '@/features/onboarding/legalPages';
import type { Plan } from '@/services/billingService';
import { spacing, useIsNarrow } from '@/theme';

import { buyPlan, restorePurchases } from './billingThunks';
import { describeRenewalTerms, TRIAL_DAY_COUNT } from './planText';
import type { BillingAction } from './useBillingAction';

interface PaywallFooterProps {
  /** The plan on offer, if there is one. */
  plan: Plan | undefined;
  action: BillingAction;
}

export function PaywallFooter({ plan, action }: PaywallFooterProps) {
  const openLegalPage = useOpenLegalPage();
  const isNarrow = useIsNarrow();
  const { outcome } = action;
  return (
    <View style={styles.footer}>
      {outcome?.status === 'failed' && <InlineError message={outcome.message} />}
      {outcome?.status === 'unconfirmed' && (
        <StatusBanner icon={Clock} title="Almost there" message={outcome.message} />
      )}
      {plan && <PurchaseButton plan={plan} action={action} />}
      <View style={styles.links}>
        <FooterLink label="Terms" onPress={() => openLegalPage('termsUrl')} />
        <FooterLink label="Privacy" onPress={() => openLegalPage('privacyUrl')} />
        {/* The header has Restore too. */}
        {!isNarrow && (
          <FooterLink
            label="Restore purchases"
            onPress={() => action.runAction(restorePurchases())}
          />
        )}
      </View>
    </View>
  );
}

function PurchaseButton({ plan, action }: { plan: Plan; action: BillingAction }) {
  const { runAction, isRunning, outcome } = action;
  // The store has already sold the plan, so the button sends that receipt again.
  if (outcome?.status === 'unconfirmed') {
    return (
      <RaisedButton label="Confirm my purchase" onPress={() => runAction(restorePurchases())} />
    );
  }
  return (
    <>
      <RaisedButton
        label={plan.isTrialAvailable ? `Start my ${TRIAL_DAY_COUNT}-day free trial` : 'Subscribe'}
        isLoading={isRunning}
        onPress={() => runAction(buyPlan(plan))}
      />
      <AppText variant="bodySmall" align="center">
        {describeRenewalTerms(plan)}
      </AppText>
    </>
  );
}

function FooterLink({ label, onPress }: { label: string; onPress: () => void }) {
  return <TextButton label={label} color="foregroundSubtle" onPress={onPress} />;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    // The 44-point targets are taller than their text.
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
