import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { EntitlementStatus } from '@/api/generated/schema';
import { formatCount, joinDetails } from '@/formatting';

import { formatDate, PERIODS } from './planText';

export const TIER_NAMES = { free: 'Free plan', trial: 'Premium trial', premium: 'Premium' };

function formatDaysLeft(expiresAt: string): string {
  const dayCount = (Date.parse(expiresAt) - Date.now()) / millisecondsInDay;
  return dayCount <= 1 ? 'Last day' : `${formatCount(Math.round(dayCount), 'day')} left`;
}

/** One line for the Settings card: "2 days left · then yearly". */
export function summarizeEntitlement(entitlement: EntitlementStatus): string {
  const { tier, expiresAt, billingPeriod, willRenew } = entitlement;
  if (!expiresAt) return 'Unlock every idea';
  if (tier === 'trial') {
    const nextPlan = willRenew && billingPeriod ? PERIODS[billingPeriod].adjective : 'free';
    return joinDetails(formatDaysLeft(expiresAt), `then ${nextPlan}`);
  }
  return `${willRenew ? 'Renews' : 'Ends'} ${formatDate(expiresAt)}`;
}

/** Says what happens when the current period ends, and whether it is charged. */
export function describeEntitlement(entitlement: EntitlementStatus): string {
  const { tier, expiresAt, billingPeriod, willRenew } = entitlement;
  if (!expiresAt) return "You're on the free plan.";
  const date = formatDate(expiresAt);
  if (!willRenew || !billingPeriod) {
    return `You keep Premium until ${date}, then move to the free plan. You won't be charged.`;
  }
  const planName = `${PERIODS[billingPeriod].adjective} plan`;
  return tier === 'trial'
    ? `Your ${planName} starts, and you're first charged, on ${date} at ${format(expiresAt, 'p')}. Not for you? Cancel in your store settings.`
    : `Your ${planName} renews on ${date}, unless you cancel in your store settings.`;
}
