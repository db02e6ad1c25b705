import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function SettingsScreen(): ReactElement {
  return <ScreenLayout title="Settings" />;
}
