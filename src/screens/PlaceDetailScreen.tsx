import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function PlaceDetailScreen(): ReactElement {
  return <ScreenLayout title="PlaceDetail" />;
}
