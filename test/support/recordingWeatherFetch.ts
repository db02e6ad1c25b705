export const AIR_VALUES = {
  temperature_2m: 31.6,
  weather_code: 2,
  is_day: 1,
  wind_speed_10m: 22.3,
  wind_direction_10m: 45,
  uv_index: 6.2,
};
const SEA_VALUES = { sea_surface_temperature: 25.4, wave_height: 0.66 };

type Respond = () => Response | Promise<Response>;

/** Returns a response in the shape of Open-Meteo's, with `values` as its current conditions. */
export function createCurrentResponse(values: object) {
  return Response.json({
    latitude: 37,
    longitude: 27.4,
    timezone: 'GMT',
    current: { time: '2027-07-01T09:00', interval: 900, ...values },
  });
}

/** Replaces the global `fetch` with one that answers for the two Open-Meteo hosts, and returns its mock. */
export function mockWeatherFetch({
  air = () => createCurrentResponse(AIR_VALUES),
  sea = () => createCurrentResponse(SEA_VALUES),
}: { air?: Respond; sea?: Respond } = {}) {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url) => (String(url).startsWith('https://marine-api.') ? sea() : air()));
}
