import type { ReactElement } from 'react';
import type { Plan } from '../../lib/plan/schema';

export function SharePlanSheet(_props: { plan: Plan; onClose: () => void }): ReactElement | null {
  return null;
}
