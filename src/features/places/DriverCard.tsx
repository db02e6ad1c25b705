import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createLocalization } from '../../i18n/createLocalization';
import { formatCoordinates } from '../../lib/directions/directionsUrls';
import type { Coordinates } from '../../lib/geo/coordinates';
import type { Area } from '../../lib/guide/schema';
import type { LocalizedText } from '../../lib/text/localizedText';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

const turkish = createLocalization('tr');

/** Sizes the name so that a word of eleven letters fits one line. */
const NAME_SIZE_TO_WIDTH_RATIO = 0.125;
const AREA_TO_NAME_SIZE_RATIO = 0.7;

type Props = { destination: Coordinates & { name: LocalizedText }; area: Area | undefined };

/** A destination in Turkish, whatever the interface language, large enough to read from the front seat. */
export function DriverCard({ destination, area }: Props): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const nameSize = Math.min(width, MAX_CONTENT_WIDTH) * NAME_SIZE_TO_WIDTH_RATIO;
  return (
    <View accessible accessibilityLanguage="tr" style={[styles.card, { backgroundColor: colors.primary }]}>
      <View style={styles.group}>
        <Icon name="local-taxi" size={40} color="onPrimary" />
        <AppText variant="section" color="onPrimary" style={styles.text}>
          {turkish.t('driverCard.request')}
        </AppText>
      </View>
      <View style={styles.group}>
        <DisplayText text={turkish.localize(destination.name)} fontSize={nameSize} />
        {area && (
          <>
            <View style={[styles.rule, { backgroundColor: colors.onPrimary }]} />
            <DisplayText text={turkish.localize(area.name)} fontSize={nameSize * AREA_TO_NAME_SIZE_RATIO} />
          </>
        )}
      </View>
      <AppText variant="time" color="onPrimary" style={styles.text}>
        {formatCoordinates(destination)}
      </AppText>
    </View>
  );
}

/** Its size follows the screen's width, which already exceeds the largest system text size. */
function DisplayText({ text, fontSize }: { text: string; fontSize: number }): ReactElement {
  return (
    <AppText
      variant="title"
      color="onPrimary"
      maxFontSizeMultiplier={1}
      style={[styles.text, { fontSize, lineHeight: fontSize * 1.2 }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radii.lg,
  },
  group: { alignItems: 'center', gap: spacing.md },
  rule: { width: 48, height: 3, marginVertical: spacing.xs, borderRadius: radii.pill, opacity: 0.5 },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
