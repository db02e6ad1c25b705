import {
  type AirReading,
  type SeaReading,
  WeatherRefusedError,
  type WeatherSource,
} from '../../src/lib/weather/weatherSource';
import type { ConditionsStore } from './conditions';

const AIR_READING: AirReading = {
  temperatureCelsius: 29.3,
  weatherCode: 0,
  isDay: true,
  windSpeedKilometersPerHour: 18.4,
  windDirectionDegrees: 320,
  uvIndex: 7.85,
};
const SEA_READING: SeaReading = { temperatureCelsius: 24.1, waveHeightMeters: 0.42 };

/** Reports the same summer morning for every position. */
export function createFakeWeatherSource(conditions: ConditionsStore): WeatherSource {
  async function respondWith<Reading>(reading: Reading): Promise<Reading> {
    const { isOffline, hostResponse } = conditions.getState();
    if (isOffline) throw new Error('The simulated network is offline');
    if (hostResponse === 'refused') throw new WeatherRefusedError(429);
    if (hostResponse === 'slow') return new Promise(() => {});
    return reading;
  }

  return { fetchAirReading: () => respondWith(AIR_READING), fetchSeaReading: () => respondWith(SEA_READING) };
}
