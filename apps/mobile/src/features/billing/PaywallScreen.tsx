import { useLocalSearchParams } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Store from 'lucide-react-native/icons/store';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast } from 'sonner-native';

import { mapFailure } from '@/api/failure';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LightStatusBar } from '@/components/LightStatusBar';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { useIsOnline } from '@/features/connectivity/hooks';
import { useIsPremium } from '@/features/session/hooks';
import { useAppSelector } from '@/store/hooks';
import { gradients, playHaptic } from '@/theme';

import { useGetPlansQuery } from './billingApi';
import { restorePurchases } from './billingThunks';
import { PaywallFooter } from './PaywallFooter';
import { getPaywallHeadline } from './paywallHeadlines';
import { PaywallHero } from './PaywallHero';
import { PaywallOffer, PaywallOfferSkeleton } from './PaywallOffer';
import { selectEntitlement } from './selectors';
import { describeEntitlement } from './subscriptionText';
import { useBillingAction } from './useBillingAction';

/** Closes on the tier, not on the tap: a receipt can also be confirmed by the background sync. */
function useCloseOnUpgrade(isPremium: boolean): void {
  const wasPremium = useRef(isPremium);
  useEffect(() => {
    if (isPremium && !wasPremium.current) {
      playHaptic('success');
      toast.success('Premium is unlocked');
      navigateBack();
    }
    wasPremium.current = isPremium;
  }, [isPremium]);
}

export function PaywallScreen() {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const entitlement = useAppSelector(selectEntitlement);
  const action = useBillingAction();
  const { data: plans, error, isFetching, refetch } = useGetPlansQuery();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  useCloseOnUpgrade(isPremium);

  const canOffer = isOnline && !error && !isPremium;
  const plan = canOffer
    ? (plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0])
    : undefined;

  function renderContent() {
    if (isPremium && entitlement) {
      return (
        <EmptyState
          isCompact
          icon={Crown}
          title="You have Premium"
          message={describeEntitlement(entitlement)}
          action={{ label: 'Done', onPress: navigateBack }}
        />
      );
    }
    if (plans && plan) {
      return <PaywallOffer plans={plans} selectedPlan={plan} onSelect={setSelectedPlanId} />;
    }
    if (isFetching) return <PaywallOfferSkeleton />;
    if (!canOffer) {
      const message = isOnline ? mapFailure(error).message : 'Reconnect to see the Premium plans.';
      return <ErrorState isCompact isOffline={!isOnline} message={message} onRetry={refetch} />;
    }
    return (
      <EmptyState
        isCompact
        icon={Store}
        title="Premium isn't on sale yet"
        message="This version of Tangent has no plans to buy. Everything in the free plan keeps working."
        action={{ label: 'Keep exploring', onPress: navigateBack }}
      />
    );
  }

  return (
    <Screen edges={['bottom']} footer={!isPremium && <PaywallFooter plan={plan} action={action} />}>
      <LightStatusBar />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <PaywallHero
          headline={getPaywallHeadline(reason)}
          isAboveMessage={!plan && !isFetching}
          onRestore={isPremium ? undefined : () => action.runAction(restorePurchases())}
        />
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: { backgroundColor: gradients.promotion[0] },
  content: { flexGrow: 1 },
});
