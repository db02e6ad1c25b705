import type { Coordinates } from '../lib/geo/coordinates';

export type LocationPermission = 'precise' | 'approximate' | 'denied';

export type LocationSource = {
  /** Shows no dialog. A permission that was never requested is `denied`. */
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system's dialog, unless the user has already decided. */
  requestPermission: () => Promise<LocationPermission>;
  /** False when location is switched off for the whole device. */
  isSwitchedOn: () => Promise<boolean>;
  /** Can reject or never settle, so the caller enforces a timeout. */
  getPosition: () => Promise<Coordinates>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings: () => Promise<void>;
};
