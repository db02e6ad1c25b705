import type { Localization } from '../../i18n/createLocalization';
import { findWeatherCondition, getCompassPoint, type WeatherCondition } from '../../lib/weather/conditions';
import type { AirReading, SeaReading } from '../../lib/weather/weatherSource';
import type { IconName } from '../../ui/Icon';

const CONDITION_ICONS: Record<WeatherCondition, { day: IconName; night?: IconName }> = {
  clear: { day: 'sunny', night: 'bedtime' },
  mainlyClear: { day: 'sunny', night: 'bedtime' },
  partlyCloudy: { day: 'filter-drama', night: 'nights-stay' },
  overcast: { day: 'cloud' },
  fog: { day: 'foggy' },
  drizzle: { day: 'grain' },
  rain: { day: 'water-drop' },
  freezingRain: { day: 'severe-cold' },
  showers: { day: 'water-drop' },
  snow: { day: 'ac-unit' },
  thunderstorm: { day: 'thunderstorm' },
};

type WeatherMetric = { label: string; value: string };

/** `headline` is the temperature and the condition, and is empty when both are unknown. */
export type WeatherDescription = { icon: IconName; headline: string; metrics: WeatherMetric[] };

/** Leaves out every value that the readings lack. */
export function describeWeather(
  air: AirReading,
  sea: SeaReading | undefined,
  localization: Localization,
): WeatherDescription {
  const { t, formatNumber } = localization;
  const formatTemperature = (celsius: number): string => t('weather.temperature', { value: formatNumber(celsius) });
  const condition = findWeatherCondition(air.weatherCode);

  const headlineParts: string[] = [];
  if (air.temperatureCelsius !== undefined) headlineParts.push(formatTemperature(air.temperatureCelsius));
  if (condition) headlineParts.push(t(`weather.conditions.${condition}`));

  const metrics: WeatherMetric[] = [];
  if (air.windSpeedKilometersPerHour !== undefined) {
    const value = t('weather.speed', { value: formatNumber(air.windSpeedKilometersPerHour) });
    metrics.push({ label: getWindLabel(air.windDirectionDegrees, localization), value });
  }
  if (air.uvIndex !== undefined) metrics.push({ label: t('weather.uvIndex'), value: formatNumber(air.uvIndex) });
  if (sea?.temperatureCelsius !== undefined) {
    metrics.push({ label: t('weather.sea'), value: formatTemperature(sea.temperatureCelsius) });
  }
  if (sea?.waveHeightMeters !== undefined) {
    const value = t('units.meters', { value: formatNumber(sea.waveHeightMeters, 1) });
    metrics.push({ label: t('weather.waves'), value });
  }

  return { icon: getConditionIcon(condition, air.isDay), headline: headlineParts.join(' · '), metrics };
}

function getWindLabel(directionDegrees: number | undefined, { t }: Localization): string {
  if (directionDegrees === undefined) return t('weather.wind');
  return t('weather.windFrom', { direction: t(`weather.directions.${getCompassPoint(directionDegrees)}`) });
}

function getConditionIcon(condition: WeatherCondition | undefined, isDay = true): IconName {
  if (condition === undefined) return 'thermostat';
  const { day, night = day } = CONDITION_ICONS[condition];
  return isDay ? day : night;
}
