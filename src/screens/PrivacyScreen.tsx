import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function PrivacyScreen(): ReactElement {
  return <ScreenLayout title="Privacy" />;
}
