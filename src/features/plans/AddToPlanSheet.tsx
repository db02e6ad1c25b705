import type { ReactElement } from 'react';
import type { Place } from '../../lib/guide/schema';

export function AddToPlanSheet(_props: { place: Place; onClose: () => void }): ReactElement | null {
  return null;
}
