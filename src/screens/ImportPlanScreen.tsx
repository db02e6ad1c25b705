import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function ImportPlanScreen(): ReactElement {
  return <ScreenLayout title="ImportPlan" />;
}
