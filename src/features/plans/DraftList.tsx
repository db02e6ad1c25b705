import type { ReactElement } from 'react';

export function DraftList(): ReactElement | null {
  return null;
}
