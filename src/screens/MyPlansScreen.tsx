import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function MyPlansScreen(): ReactElement {
  return <ScreenLayout title="MyPlans" />;
}
