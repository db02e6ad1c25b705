import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function SearchScreen(): ReactElement {
  return <ScreenLayout title="Search" />;
}
