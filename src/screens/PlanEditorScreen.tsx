import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function PlanEditorScreen(): ReactElement {
  return <ScreenLayout title="PlanEditor" />;
}
