import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function SourcesScreen(): ReactElement {
  return <ScreenLayout title="Sources" />;
}
