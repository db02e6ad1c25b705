import type { Coordinates } from '../geo/coordinates';

/** A field is undefined when the source has no value for it. */
export type AirReading = {
  temperatureCelsius?: number;
  /** A WMO weather interpretation code. */
  weatherCode?: number;
  isDay?: boolean;
  windSpeedKilometersPerHour?: number;
  /** Where the wind blows from, clockwise from north. */
  windDirectionDegrees?: number;
  uvIndex?: number;
};

/** A field is undefined when the source has no value for it. */
export type SeaReading = { temperatureCelsius?: number; waveHeightMeters?: number };

/** Each request rejects on failure, with `WeatherRefusedError` when the host declines it. The caller owns the timeout. */
export type WeatherSource = {
  fetchAirReading: (position: Coordinates, signal: AbortSignal) => Promise<AirReading>;
  fetchSeaReading: (position: Coordinates, signal: AbortSignal) => Promise<SeaReading>;
};

export class WeatherRefusedError extends Error {
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, retryAfterSeconds?: number) {
    super(`The weather host answered with HTTP status ${status}`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Open water south-west of Bodrum. The marine model's cells are 5 to 25 km wide and do not resolve a bay. */
export const OFFSHORE_POSITION: Coordinates = { lat: 36.96, lon: 27.38 };
