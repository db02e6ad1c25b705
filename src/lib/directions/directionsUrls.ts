import type { Coordinates } from '../geo/coordinates';
import type { TravelMode } from '../guide/schema';

export type DirectionsRequest = {
  destination: Coordinates;
  /** The name of the pin in an Android maps app. */
  label: string;
  mode?: TravelMode;
  isOffline: boolean;
};

const APPLE_MODES: Record<TravelMode, string> = { walk: 'w', drive: 'd' };
const GOOGLE_MODES: Record<TravelMode, string> = { walk: 'walking', drive: 'driving' };

/** Returns `lat,lon` to about one metre, with decimal points in every language. */
export function formatCoordinates({ lat, lon }: Coordinates, separator = ', '): string {
  return lat.toFixed(5) + separator + lon.toFixed(5);
}

/** Returns the URLs to try, in order. None has an origin, so the user's position stays in the app. */
export function getDirectionsUrls(platform: 'ios' | 'android', request: DirectionsRequest): string[] {
  if (platform === 'ios') return [createAppleUrl(request)];
  // A geo: URL reaches any installed maps app but has no travel mode. The web URL has one, but may need a connection.
  const isModePreferred = request.mode !== undefined && !request.isOffline;
  return isModePreferred
    ? [createGoogleUrl(request), createGeoUrl(request)]
    : [createGeoUrl(request), createGoogleUrl(request)];
}

function createAppleUrl({ destination, mode }: DirectionsRequest): string {
  const url = `https://maps.apple.com/?daddr=${formatCoordinates(destination, ',')}`;
  return mode === undefined ? url : `${url}&dirflg=${APPLE_MODES[mode]}`;
}

function createGoogleUrl({ destination, mode }: DirectionsRequest): string {
  const url = `https://www.google.com/maps/dir/?api=1&destination=${formatCoordinates(destination, '%2C')}`;
  return mode === undefined ? url : `${url}&travelmode=${GOOGLE_MODES[mode]}`;
}

function createGeoUrl({ destination, label }: DirectionsRequest): string {
  // Parentheses delimit the label, and encodeURIComponent leaves them unescaped.
  const encodedLabel = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return `geo:0,0?q=${formatCoordinates(destination, ',')}(${encodedLabel})`;
}
