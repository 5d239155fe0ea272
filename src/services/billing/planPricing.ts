import type { Plan } from './BillingService';

const MONTHS_PER_PERIOD = { month: 1, year: 12 };

function getMonthlyPrice({ price, period }: Plan): number {
  return price / MONTHS_PER_PERIOD[period];
}

export function formatMonthlyPrice(plan: Plan): string {
  const formatter = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: plan.currencyCode,
  });
  return formatter.format(getMonthlyPrice(plan));
}

/** Compares `plan` with the highest monthly price in `plans`. Rounds down, so it never overstates. */
export function computeSavingPercent(plan: Plan, plans: readonly Plan[]): number {
  const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.floor((100 * (highestMonthlyPrice - getMonthlyPrice(plan))) / highestMonthlyPrice);
}
