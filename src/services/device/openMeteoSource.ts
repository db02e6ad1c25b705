import * as v from 'valibot';

import type { Coordinates } from '../../lib/geo/coordinates';
import { WeatherRefusedError, type WeatherSource } from '../../lib/weather/weatherSource';

const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast';
const MARINE_URL = 'https://marine-api.open-meteo.com/v1/marine';

/** Open-Meteo sends null for a value that its model lacks. */
const valueSchema = v.pipe(
  v.nullish(v.number()),
  v.transform((value) => value ?? undefined),
);

// The keys of each schema are the variables to request. The default units are °C, km/h, degrees and metres.
const airSchema = v.object({
  temperature_2m: valueSchema,
  weather_code: valueSchema,
  is_day: valueSchema,
  wind_speed_10m: valueSchema,
  wind_direction_10m: valueSchema,
  uv_index: valueSchema,
});
const seaSchema = v.object({ sea_surface_temperature: valueSchema, wave_height: valueSchema });

export function createOpenMeteoSource(): WeatherSource {
  return {
    async fetchAirReading(position, signal) {
      const body = await fetchJson(`${FORECAST_URL}?${createQuery(position, airSchema.entries)}`, signal);
      const { current } = v.parse(v.object({ current: airSchema }), body);
      return {
        temperatureCelsius: current.temperature_2m,
        weatherCode: current.weather_code,
        isDay: current.is_day === undefined ? undefined : current.is_day === 1,
        windSpeedKilometersPerHour: current.wind_speed_10m,
        windDirectionDegrees: current.wind_direction_10m,
        uvIndex: current.uv_index,
      };
    },
    async fetchSeaReading(position, signal) {
      const body = await fetchJson(
        `${MARINE_URL}?${createQuery(position, seaSchema.entries)}&cell_selection=sea`,
        signal,
      );
      const { current } = v.parse(v.object({ current: seaSchema }), body);
      return { temperatureCelsius: current.sea_surface_temperature, waveHeightMeters: current.wave_height };
    },
  };
}

function createQuery({ lat, lon }: Coordinates, variables: v.ObjectEntries): string {
  return `latitude=${lat}&longitude=${lon}&current=${Object.keys(variables).join(',')}`;
}

async function fetchJson(url: string, signal: AbortSignal): Promise<unknown> {
  const response = await fetch(url, { signal, credentials: 'omit' });
  if (!response.ok) throw new WeatherRefusedError(response.status, parseRetryAfterSeconds(response));
  return response.json();
}

/** Returns undefined when the header is absent or is not a number of seconds. */
function parseRetryAfterSeconds(response: Response): number | undefined {
  const header = response.headers.get('Retry-After') ?? '';
  return /^\d+$/.test(header) ? Number(header) : undefined;
}
