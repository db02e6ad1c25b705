import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function DriverCardScreen(): ReactElement {
  return <ScreenLayout title="DriverCard" />;
}
