import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function AddStopScreen(): ReactElement {
  return <ScreenLayout title="AddStop" />;
}
