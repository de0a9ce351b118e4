import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import type { Plan } from '@/services/billingService';

export const TRIAL_DAY_COUNT = 3;

export const PERIODS = {
  month: { name: 'Monthly', adjective: 'monthly', monthCount: 1 },
  year: { name: 'Yearly', adjective: 'yearly', monthCount: 12 },
} as const;

export function formatDate(date: Date | string): string {
  return format(date, 'MMM d, yyyy');
}

export function formatPrice({ price, currencyCode }: Plan, amount = price): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode }).format(
    amount,
  );
}

function getMonthlyPrice(plan: Plan): number {
  return plan.price / PERIODS[plan.period].monthCount;
}

export function describeBillingRate(plan: Plan): string {
  return plan.period === 'month'
    ? 'Billed every month'
    : `About ${formatPrice(plan, getMonthlyPrice(plan))} a month`;
}

/** The saving against the plan that costs most per month. It is 0 for that plan. */
export function getSavingPercent(plan: Plan, plans: readonly Plan[]): number {
  const highestPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.round(100 * (1 - getMonthlyPrice(plan) / highestPrice));
}

/** The day of the first charge for a trial that starts now. */
export function getTrialEnd(): Date {
  return addDays(new Date(), TRIAL_DAY_COUNT);
}

export function describeRenewalTerms(plan: Plan): string {
  const rate = `${formatPrice(plan)} a ${plan.period}`;
  return plan.isTrialAvailable
    ? `${TRIAL_DAY_COUNT} days free, then ${rate}. Renews until cancelled.`
    : `${rate}, first charged today. Renews until cancelled.`;
}
