import type { Category } from '../lib/guide/schema';
import type { Bounds } from '../lib/map/bounds';
import type { Camera } from '../lib/map/camera';
import type { Pin } from '../lib/map/markers';
import type { Language } from '../lib/text/languages';

export type MapTheme = {
  scheme: 'light' | 'dark';
  hues: Record<Category, string>;
  /** The colour of a pin's icon and outline, and of a cluster's disc. */
  surfaceColor: string;
  textColor: string;
};

/** What the street map and the offline coastline have in common. */
export type PinMapProps = {
  pins: readonly Pin[];
  selectedPlaceId: string | undefined;
  /** The map moves to each new object. Between two of them the user moves it freely. */
  camera: Camera;
  onBoundsChange: (bounds: Bounds) => void;
  /** Receives one pin, or all the pins of a cluster. */
  onMarkerPress: (pins: Pin[]) => void;
  onBackgroundPress: () => void;
};

/**
 * The street map. It starts loading when it mounts, and the caller enforces the timeout. It has no prop for the
 * user's position: the caller draws that over the map, from the reported bounds.
 */
export type MapViewProps = PinMapProps & {
  theme: MapTheme;
  /** A change of language requires a new mount. */
  language: Language;
  onReady: () => void;
  /** The map was refused, failed to load or crashed. Can follow `onReady`. */
  onFailure: () => void;
  /** The user tapped a web link in the map, such as its terms of use. */
  onLinkPress: (url: string) => void;
};
