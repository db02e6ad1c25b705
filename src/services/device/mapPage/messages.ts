import type { Bounds } from '../../../lib/map/bounds';
import type { Camera } from '../../../lib/map/camera';
import type { Pin } from '../../../lib/map/markers';
import type { MapTheme } from '../../mapView';

/** From the app to the page. Yandex's script can read these, so none of them may hold the user's position. */
export type AppMessage =
  | { type: 'pins'; pins: readonly Pin[] }
  | { type: 'selection'; placeId: string | undefined }
  | { type: 'theme'; theme: MapTheme }
  | { type: 'camera'; camera: Camera };

/** From the page to the app. Yandex's script can forge these, so the app validates them. */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'error' }
  | { type: 'bounds'; bounds: Bounds }
  | { type: 'pinTap'; placeIds: string[] }
  | { type: 'backgroundTap' };
