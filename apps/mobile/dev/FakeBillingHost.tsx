import { millisecondsInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { Fragment, useSyncExternalStore, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { AppSwitch } from '@/components/AppSwitch';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RaisedButton } from '@/components/RaisedButton';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl } from '@/components/SegmentedControl';
import { joinDetails } from '@/formatting';
import { lightColors, spacing } from '@/theme';

import type { FakeBilling } from './fakeBilling';

const OPENING_TOUCH_COUNT = 3;
const SWITCHES = [
  { name: 'isTrialAvailable', label: 'Trial available' },
  { name: 'hasPlans', label: 'Plans on sale' },
  { name: 'isReachable', label: 'Store reachable' },
] as const;
const PURCHASE_STATUSES = [
  { value: 'purchased', label: 'Approve' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'refused', label: 'Refuse' },
] as const;

// On iOS, only a window overlay is drawn above a native modal such as the Paywall.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Renders the app, and the fake store's switches above it after a three-finger tap. */
export function FakeBillingHost({
  billing,
  children,
}: {
  billing: FakeBilling;
  children: ReactNode;
}) {
  const { isPanelOpen } = useSyncExternalStore(billing.subscribeToState, billing.getState);
  return (
    <View
      testID="fake-billing-host"
      style={styles.host}
      onTouchStart={({ nativeEvent }) => {
        if (nativeEvent.touches.length === OPENING_TOUCH_COUNT) billing.setPanelOpen(true);
      }}
    >
      {children}
      {isPanelOpen && (
        <Overlay>
          <FakeBillingPanel billing={billing} />
        </Overlay>
      )}
    </View>
  );
}

function FakeBillingPanel({ billing }: { billing: FakeBilling }) {
  const state = useSyncExternalStore(billing.subscribeToState, billing.getState);
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <AppText role="heading" variant="titleLarge">
        Fake store
      </AppText>
      <SectionHeading variant="overline" title="Purchases" />
      <SegmentedControl
        options={PURCHASE_STATUSES}
        value={state.purchaseStatus}
        onChange={(purchaseStatus) => billing.setSwitches({ purchaseStatus })}
      />
      <ListGroup>
        {SWITCHES.map(({ name, label }) => (
          <ListRow
            key={name}
            title={label}
            trailing={
              <AppSwitch
                label={label}
                value={state[name]}
                onValueChange={(value) => billing.setSwitches({ [name]: value })}
              />
            }
          />
        ))}
      </ListGroup>
      <SectionHeading variant="overline" title="Subscription" />
      <SubscriptionActions billing={billing} />
      <RaisedButton label="Done" onPress={() => billing.setPanelOpen(false)} />
    </ScrollView>
  );
}

function SubscriptionActions({ billing }: { billing: FakeBilling }) {
  const { subscription } = useSyncExternalStore(billing.subscribeToState, billing.getState);
  if (!subscription) {
    return (
      <ListGroup>
        <ListRow
          title="Add a purchase to restore"
          onPress={() => billing.addRestorablePurchase()}
        />
      </ListGroup>
    );
  }
  const { isTrial, willRenew, expiresAt } = subscription;
  return (
    <ListGroup>
      <ListRow
        title={joinDetails(isTrial ? 'Trial' : 'Paid', willRenew ? 'renews' : 'cancelled')}
        subtitle={`Period ends ${format(expiresAt, 'PPp')}`}
      />
      {willRenew && (
        <ListRow title="Cancel subscription" onPress={() => billing.cancelSubscription()} />
      )}
      <ListRow
        title="Skip to the last day"
        onPress={() => billing.endPeriod(23 * millisecondsInHour)}
      />
      <ListRow title={willRenew ? 'Renew now' : 'Expire now'} onPress={() => billing.endPeriod()} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  panel: { ...StyleSheet.absoluteFill, backgroundColor: lightColors.screenBackground },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 64 },
});
