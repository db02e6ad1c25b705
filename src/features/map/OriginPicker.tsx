import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { type Option, OptionSheet } from '../../ui/OptionSheet';
import { TouchTarget } from '../../ui/TouchTarget';
import { useAreaName } from '../common/useAreaName';
import { useAreaOptions } from '../common/useAreaOptions';
import type { DistanceOrigin } from './useDistanceOrigin';

/** The panel has half the screen, and most of that belongs to the list. */
const MAX_FONT_SCALE = 1.4;

/** Names the point that the list is sorted from, and offers the user's position and the areas. */
export function OriginPicker({ origin }: { origin: DistanceOrigin }): ReactElement {
  const { t } = useLocalization();
  const areaOptions = useAreaOptions(useGuideIndex().guide.areas);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const originName = useAreaName(origin.areaId) ?? t('map.location.mine');
  const options: Option<string | undefined>[] = [
    { value: undefined, label: t('map.location.mine'), icon: 'my-location' },
    ...areaOptions.map((option) => ({ ...option, icon: 'place' as const })),
  ];
  return (
    <>
      <TouchTarget
        aria-label={`${t('map.nearestTo')} ${originName}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <AppText color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('map.nearestTo')}
        </AppText>
        <View style={styles.origin}>
          <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {originName}
          </AppText>
          <Icon name="arrow-drop-down" color="primary" />
        </View>
      </TouchTarget>
      {isSheetOpen && (
        <OptionSheet
          title={t('map.measureFrom')}
          options={options}
          selectedValue={origin.areaId}
          onSelect={(areaId) => (areaId === undefined ? origin.selectUserPosition() : origin.selectArea(areaId))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', alignItems: 'center', columnGap: spacing.xs },
  origin: { flexDirection: 'row', alignItems: 'center' },
});
