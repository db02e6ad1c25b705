import { MILLISECONDS_PER_MINUTE } from '../time/bodrumTime';
import { MINUTES_PER_DAY } from '../time/clockTime';
import { type Manifest, sumFileBytes } from './manifest';

const CHECK_INTERVAL_MILLISECONDS = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_METERED_BYTES = 2 * BYTES_PER_MEGABYTE;

/** A `lastUpdateCheck` in the future counts as due, so that a clock set back cannot suspend updates. */
export function isUpdateCheckDue(lastUpdateCheck: string | undefined, now: Date): boolean {
  if (lastUpdateCheck === undefined) return true;
  const elapsedMilliseconds = now.getTime() - Date.parse(lastUpdateCheck);
  return elapsedMilliseconds < 0 || elapsedMilliseconds >= CHECK_INTERVAL_MILLISECONDS;
}

export function isConsentRequired(manifest: Manifest, isMetered: boolean): boolean {
  return isMetered && sumFileBytes(manifest.files) > MAX_METERED_BYTES;
}
