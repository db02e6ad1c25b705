import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function SharedPlanScreen(): ReactElement {
  return <ScreenLayout title="SharedPlan" />;
}
