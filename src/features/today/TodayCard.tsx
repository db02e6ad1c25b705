import type { ReactElement } from 'react';

export function TodayCard(): ReactElement | null {
  return null;
}
