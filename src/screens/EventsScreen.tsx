import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function EventsScreen(): ReactElement {
  return <ScreenLayout title="Events" />;
}
