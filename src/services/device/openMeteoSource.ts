import type { WeatherSource } from '../../lib/weather/weatherSource';

export function createOpenMeteoSource(): WeatherSource {
  return {};
}
