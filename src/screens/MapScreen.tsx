import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function MapScreen(): ReactElement {
  return <ScreenLayout title="Map" />;
}
