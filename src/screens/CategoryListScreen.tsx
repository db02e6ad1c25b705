import type { ReactElement } from 'react';

import { ScreenLayout } from '../ui/ScreenLayout';

export function CategoryListScreen(): ReactElement {
  return <ScreenLayout title="CategoryList" />;
}
