import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { getDistinctTurkishName } from '../../lib/places/placeDetails';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { CATEGORY_ICONS } from '../common/icons';
import { useAreaName } from '../common/useAreaName';

export function PlaceHeading({ place }: { place: Place }): ReactElement {
  const { hues } = useTheme();
  const { t, localize, language } = useLocalization();
  const categoryAndArea = [t(`category.${place.category}`), useAreaName(place.areaId)].filter(Boolean).join(' · ');
  const turkishName = getDistinctTurkishName(place.name, language);
  const hue = hues[place.category];
  return (
    <View style={styles.heading}>
      <View style={styles.categoryRow}>
        <Icon name={CATEGORY_ICONS[place.category]} size={16} hue={hue} />
        <AppText variant="captionStrong" style={[styles.category, { color: hue }]}>
          {categoryAndArea}
        </AppText>
      </View>
      <AppText variant="title" role="heading">
        {localize(place.name)}
      </AppText>
      {turkishName !== undefined && (
        <AppText color="textSecondary" accessibilityLanguage="tr">
          {turkishName}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  categoryRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  category: { flex: 1 },
});
