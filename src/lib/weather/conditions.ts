const WMO_CODES = {
  clear: [0],
  mainlyClear: [1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  rain: [61, 63, 65],
  freezingRain: [56, 57, 66, 67],
  showers: [80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 97, 99],
};

const COMPASS_POINTS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'] as const;

export type WeatherCondition = keyof typeof WMO_CODES;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns undefined for a missing or unknown `weatherCode`. */
export function findWeatherCondition(weatherCode: number | undefined): WeatherCondition | undefined {
  if (weatherCode === undefined) return undefined;
  const conditions = Object.keys(WMO_CODES) as WeatherCondition[];
  return conditions.find((condition) => WMO_CODES[condition].includes(weatherCode));
}

/** Returns the nearest of eight compass points. `degrees` is from 0 to 360. */
export function getCompassPoint(degrees: number): CompassPoint {
  const sectorDegrees = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(degrees / sectorDegrees) % COMPASS_POINTS.length]!;
}
