import type { WeatherSource } from '../../src/lib/weather/weatherSource';
import type { ConditionsStore } from './conditions';

export function createFakeWeatherSource(_conditions: ConditionsStore): WeatherSource {
  return {};
}
