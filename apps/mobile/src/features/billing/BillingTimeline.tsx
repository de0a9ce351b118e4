import { addMonths } from 'date-fns/addMonths';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Crown from 'lucide-react-native/icons/crown';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { SectionHeading } from '@/components/SectionHeading';
import type { Plan } from '@/services/billingService';
import { createThemedStyles, spacing } from '@/theme';

import { formatDate, formatPrice, getTrialEnd, PERIODS, TRIAL_DAY_COUNT } from './planText';

function listTrialSteps(plan: Plan) {
  return [
    { icon: LockOpen, title: 'Today', text: 'Everything unlocks. You pay nothing.' },
    {
      icon: BellRing,
      title: 'A day before it ends',
      text: 'We remind you. Cancel in your store settings.',
    },
    {
      icon: Crown,
      title: formatDate(getTrialEnd()),
      text: `Your trial ends. First charge: ${formatPrice(plan)}.`,
    },
  ];
}

function listPurchaseSteps(plan: Plan) {
  return [
    { icon: LockOpen, title: 'Today', text: `Everything unlocks. You pay ${formatPrice(plan)}.` },
    { icon: CalendarCheck, title: 'Any time', text: 'Not for you? Cancel in your store settings.' },
    {
      icon: RefreshCw,
      title: formatDate(addMonths(new Date(), PERIODS[plan.period].monthCount)),
      text: `Your plan renews for another ${plan.period}.`,
    },
  ];
}

/** When the user is charged for `plan`. */
export function BillingTimeline({ plan }: { plan: Plan }) {
  const styles = useStyles();
  const steps = plan.isTrialAvailable ? listTrialSteps(plan) : listPurchaseSteps(plan);
  const subject = plan.isTrialAvailable ? `${TRIAL_DAY_COUNT}-day trial` : 'subscription';
  return (
    <View>
      <SectionHeading title={`How your ${subject} works`} />
      {steps.map(({ icon, title, text }, index) => (
        <View key={title} accessible style={styles.step}>
          <View style={styles.marker}>
            <IconTile icon={icon} tone={index === 0 ? 'action' : 'accent'} size={36} isRound />
            {index < steps.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={styles.text}>
            <AppText variant="subtitle">{title}</AppText>
            <AppText variant="bodySmall">{text}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  marker: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 6,
    marginVertical: -1,
    backgroundColor: colors.selectionBackground,
  },
  text: { flex: 1, paddingBottom: 14 },
}));
