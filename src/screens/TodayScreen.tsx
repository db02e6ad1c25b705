import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function TodayScreen(): ReactElement {
  return <ScreenLayout title="Today" />;
}
