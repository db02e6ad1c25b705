import { type Coordinates, REGION_BOUNDS } from '../../lib/geo/coordinates';
import { isWithinBounds } from '../../lib/map/bounds';
import { runWithTimeout } from '../../lib/time/runWithTimeout';
import type { LocationSource } from '../../services/locationSource';

const POSITION_TIMEOUT_MILLISECONDS = 10_000;

export type UserPosition = Coordinates & { isApproximate: boolean };

export type LocationResult =
  { status: 'found'; position: UserPosition } | { status: 'denied' | 'switchedOff' | 'unavailable' | 'outsideRegion' };

/** Never rejects. The timeout starts after the permission dialog has closed. */
export async function locateUser(source: LocationSource, canShowDialog: boolean): Promise<LocationResult> {
  try {
    // iOS reports the permission as denied while location is switched off, so this check comes first.
    if (!(await source.isSwitchedOn())) return { status: 'switchedOff' };
    const permission = await (canShowDialog ? source.requestPermission() : source.getPermission());
    if (permission === 'denied') return { status: 'denied' };
    const position = await runWithTimeout(source.getPosition, POSITION_TIMEOUT_MILLISECONDS);
    if (!isWithinBounds(position, REGION_BOUNDS)) return { status: 'outsideRegion' };
    return { status: 'found', position: { ...position, isApproximate: permission === 'approximate' } };
  } catch {
    return { status: 'unavailable' };
  }
}
