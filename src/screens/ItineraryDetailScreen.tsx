import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function ItineraryDetailScreen(): ReactElement {
  return <ScreenLayout title="ItineraryDetail" />;
}
