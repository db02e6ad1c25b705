import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function PracticalGuideScreen(): ReactElement {
  return <ScreenLayout title="PracticalGuide" />;
}
