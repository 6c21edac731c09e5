import type { Plan } from '../../domain/subscription/entitlement';

const MONTHS_PER_YEAR = 12;

function formatAmount(amount: number, currencyCode: string): string {
  return amount.toLocaleString(undefined, {
    style: 'currency',
    currency: currencyCode,
  });
}

export function formatPrice(plan: Plan): string {
  return formatAmount(plan.price, plan.currencyCode);
}

export function formatPlanDetail(plan: Plan): string {
  return plan.id === 'yearly'
    ? `${formatAmount(plan.price / MONTHS_PER_YEAR, plan.currencyCode)} a month`
    : 'Billed every month';
}

export function formatPlanTerms(plan: Plan): string {
  const pricePerPeriod = `${formatPrice(plan)} a ${plan.id === 'yearly' ? 'year' : 'month'}`;
  return plan.isTrialEligible
    ? `Then ${pricePerPeriod}. Renews until you cancel.`
    : `Your free trial has been used. ${pricePerPeriod}, renewing until you cancel.`;
}
