import type { Settings } from '@/server/settings';
import { PlanId, type Plan } from '@/shared/contracts/billing';

/** A term's plan covers its holiday too. */
export const PLAN_MONTHS: Record<PlanId, number> = { month: 1, term: 6, year: 12 };

export function plansOf({ PRICE_MONTH, PRICE_TERM, PRICE_YEAR }: Settings): Plan[] {
  const prices = { month: PRICE_MONTH, term: PRICE_TERM, year: PRICE_YEAR };
  return PlanId.options.map((id) => ({ id, months: PLAN_MONTHS[id], priceYuan: prices[id] }));
}
