import type { Plan } from './schema';

/** Returns the plans with the most recently updated first. The id breaks ties, so the order is stable. */
export function sortPlansByUpdate(plansById: Readonly<Record<string, Plan>>): Plan[] {
  const getSortKey = (plan: Plan): string => plan.updatedAt + plan.id;
  return Object.values(plansById).sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}
