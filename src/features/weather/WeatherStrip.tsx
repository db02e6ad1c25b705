import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { getDefaultArea } from '../../lib/guide/guideIndex';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { Icon } from '../../ui/Icon';
import { TouchTarget } from '../../ui/TouchTarget';
import { describeWeather } from './describeWeather';
import { useWeather } from './useWeather';

const CREDIT_NAME = 'Open-Meteo';
const CREDIT_URL = 'https://open-meteo.com/';

/** The current weather at the centre of the default area. Renders nothing offline or when the request fails. */
export function WeatherStrip(): ReactElement | null {
  const { colors, hues } = useTheme();
  const localization = useLocalization();
  const { t, localize } = localization;
  const openUrl = useOpenUrl();
  const area = getDefaultArea(useGuideIndex());
  const { isLoading, air, sea } = useWeather(area);
  if (isLoading) return <WeatherPlaceholder />;
  if (!air) return null;
  const { icon, headline, metrics } = describeWeather(air, sea, localization);
  if (headline === '' && metrics.length === 0) return null;

  return (
    <ContentCard style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={30} hue={icon === 'sunny' ? hues.beach : colors.primary} />
        <View accessible style={styles.summary}>
          {headline !== '' && <AppText variant="headline">{headline}</AppText>}
          <AppText variant="caption" color="textSecondary">
            {t('weather.place', { area: localize(area.name) })}
          </AppText>
        </View>
        <TouchTarget
          role="link"
          aria-label={t('weather.credit')}
          onPress={() => openUrl(CREDIT_URL)}
          style={styles.credit}
        >
          <AppText variant="label" color="primary">
            {CREDIT_NAME}
          </AppText>
        </TouchTarget>
      </View>
      {metrics.length > 0 && (
        <View style={[styles.metrics, { borderColor: colors.border }]}>
          {metrics.map(({ label, value }) => (
            <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.metric}>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText variant="time">{value}</AppText>
            </View>
          ))}
        </View>
      )}
    </ContentCard>
  );
}

/** Has the strip's height, so that the tiles beneath do not move when the weather arrives. */
function WeatherPlaceholder(): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const fill = { backgroundColor: colors.surfaceMuted };
  return (
    <ContentCard accessible aria-busy aria-label={t('weather.loading')} style={[styles.card, styles.placeholder]}>
      <View style={[styles.placeholderHeadline, fill]} />
      <View style={[styles.placeholderMetrics, fill]} />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  credit: { justifyContent: 'center' },
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  metric: { flexGrow: 1 },
  placeholder: { height: 114, justifyContent: 'space-evenly' },
  placeholderHeadline: { width: '45%', height: 32, borderRadius: radii.sm },
  placeholderMetrics: { height: 32, borderRadius: radii.sm },
});
