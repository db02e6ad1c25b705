import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function HomeScreen(): ReactElement {
  return <ScreenLayout title="Home" />;
}
