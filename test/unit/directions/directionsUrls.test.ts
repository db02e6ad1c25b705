import { formatCoordinates, getDirectionsUrls } from '../../../src/lib/directions/directionsUrls';

const request = { destination: { lat: 37.0317, lon: 27.4286 }, label: 'Castle', isOffline: false };
const APPLE_URL = 'https://maps.apple.com/?daddr=37.03170,27.42860';
const GEO_URL = 'geo:0,0?q=37.03170,27.42860(Castle)';
const GOOGLE_URL = 'https://www.google.com/maps/dir/?api=1&destination=37.03170%2C27.42860';

test('formats latitude, then longitude, to five decimals', () => {
  expect(formatCoordinates({ lat: 37, lon: 27.123456789 })).toBe('37.00000, 27.12346');
});

test.each([
  [undefined, APPLE_URL],
  ['walk', `${APPLE_URL}&dirflg=w`],
  ['drive', `${APPLE_URL}&dirflg=d`],
])('iOS opens Apple Maps with mode %s', (mode, expectedUrl) => {
  expect(getDirectionsUrls('ios', { ...request, mode })).toEqual([expectedUrl]);
});

test('Android without a mode tries geo: and then the web', () => {
  expect(getDirectionsUrls('android', request)).toEqual([GEO_URL, GOOGLE_URL]);
});

test.each([
  ['walk', 'walking'],
  ['drive', 'driving'],
])('Android with mode %s prefers the URL that carries it', (mode, travelMode) => {
  expect(getDirectionsUrls('android', { ...request, mode })).toEqual([
    `${GOOGLE_URL}&travelmode=${travelMode}`,
    GEO_URL,
  ]);
});

test('Android offline prefers geo: even with a mode', () => {
  expect(getDirectionsUrls('android', { ...request, mode: 'walk', isOffline: true })[0]).toBe(GEO_URL);
});

test('a label cannot end the geo: label or add a parameter', () => {
  const [geoUrl] = getDirectionsUrls('android', { ...request, label: 'Ada (ı) &z=1#' });
  expect(geoUrl).toBe('geo:0,0?q=37.03170,27.42860(Ada%20%28%C4%B1%29%20%26z%3D1%23)');
});
