import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { openItineraryList, useRootNavigation } from '../../navigation/useRootNavigation';
import { darkColors, lightColors } from '../../theme/palettes';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { TouchTarget } from '../../ui/TouchTarget';
import { GuidePicture } from '../common/GuidePicture';

/** The card is deep blue under white text in both themes. */
const GRADIENT_COLORS = [darkColors.shallows, lightColors.primary] as const;
const PICTURE_ROTATIONS = ['-10deg', '0deg', '10deg'];

export function PlanDayCard(): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const { itineraries } = useGuideIndex().guide;
  const photos = itineraries.flatMap((itinerary) => itinerary.photo ?? []).slice(0, PICTURE_ROTATIONS.length);
  const subtitle = t('home.routeCount', { count: itineraries.length });
  return (
    <TouchTarget
      aria-label={t('home.planYourDay')}
      accessibilityHint={subtitle}
      onPress={() => openItineraryList(navigation)}
      style={styles.card}
    >
      <LinearGradient
        colors={GRADIENT_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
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
      <View style={styles.pictures}>
        {photos.map((photo, index) => (
          <GuidePicture
            key={index}
            photos={[photo]}
            size="thumbnail"
            style={[styles.picture, { transform: [{ rotate: PICTURE_ROTATIONS[index]! }] }]}
          />
        ))}
        <View style={styles.arrow}>
          <Icon name="arrow-forward" size={18} hue={lightColors.primary} />
        </View>
      </View>
    </TouchTarget>
  );
}

const PICTURE_OVERLAP = 30;

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  text: { flex: 1, gap: 2 },
  pictures: { flexDirection: 'row', minHeight: 62, paddingLeft: PICTURE_OVERLAP },
  picture: {
    width: 48,
    height: 62,
    marginLeft: -PICTURE_OVERLAP,
    borderWidth: 2,
    borderColor: lightColors.surface,
    borderRadius: spacing.sm,
  },
  arrow: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: lightColors.surface,
  },
});
