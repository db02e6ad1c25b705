import { findWeatherCondition, getCompassPoint } from '../../../src/lib/weather/conditions';

test.each([
  [0, 'clear'],
  [48, 'fog'],
  [57, 'freezingRain'],
  [81, 'showers'],
  [97, 'thunderstorm'],
  [42, undefined],
  [undefined, undefined],
])('WMO code %s is %s', (weatherCode, expectedCondition) => {
  expect(findWeatherCondition(weatherCode)).toBe(expectedCondition);
});

test.each([
  [0, 'north'],
  [22, 'north'],
  [23, 'northEast'],
  [180, 'south'],
  [320, 'northWest'],
  [350, 'north'],
  [360, 'north'],
])('%s degrees is %s', (degrees, expectedPoint) => {
  expect(getCompassPoint(degrees)).toBe(expectedPoint);
});
