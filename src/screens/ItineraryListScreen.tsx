import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function ItineraryListScreen(): ReactElement {
  return <ScreenLayout title="ItineraryList" />;
}
