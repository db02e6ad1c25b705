import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { openItineraryList, useRootNavigation } from '../../navigation/useRootNavigation';
import { applyOpacity, darkColors, lightColors } from '../../theme/palettes';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { TouchTarget } from '../../ui/TouchTarget';
import { GuidePicture } from '../common/GuidePicture';

// The card is a dark picture in both themes.
const getShade = (opacity: number): string => applyOpacity(darkColors.shallows, opacity);

export function PlanDayCard(): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const { itineraries } = useGuideIndex().guide;
  const photos = useMemo(() => itineraries.flatMap((itinerary) => itinerary.photo ?? []), [itineraries]);
  const subtitle = t('home.routeCount', { count: itineraries.length });
  return (
    <TouchTarget
      aria-label={t('home.planYourDay')}
      accessibilityHint={subtitle}
      onPress={() => openItineraryList(navigation)}
      style={styles.card}
    >
      <GuidePicture photos={photos} size="cover" style={styles.picture} />
      <LinearGradient
        colors={[getShade(1), getShade(0.8), getShade(0.1)]}
        locations={[0.35, 0.62, 1]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.text}>
        <AppText variant="section" color="onScrim">
          {t('home.planYourDay')}
        </AppText>
        <AppText variant="caption" color="onScrim">
          {subtitle}
        </AppText>
      </View>
      <View style={styles.arrow}>
        <Icon name="arrow-forward" hue={lightColors.primary} />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 92,
    padding: spacing.lg,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  picture: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '66%' },
  text: { flexShrink: 1, maxWidth: '80%', gap: 2 },
  arrow: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: lightColors.surface,
  },
});
