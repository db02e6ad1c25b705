import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { TravelMode } from '../../../lib/guide/schema';
import type { PlanStop } from '../../../lib/plan/schema';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { IconLabel } from '../../../ui/IconLabel';
import { TouchTarget } from '../../../ui/TouchTarget';
import { describeLeg } from '../../common/describeLeg';
import { LegSheet } from './LegSheet';

type Props = { planId: string; stop: PlanStop; stopName: string; mode: TravelMode; isByBoat: boolean };

/** The leg that arrives at `stop`. A press asks for its minutes. */
export function LegButton({ mode, ...sheetProps }: Props): ReactElement {
  const { stop, stopName, isByBoat } = sheetProps;
  const localization = useLocalization();
  const { t } = localization;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const description = describeLeg(stop, isByBoat, mode, localization);
  return (
    <>
      <TouchTarget
        aria-label={`${t('editor.legTitle', { name: stopName })}: ${description.label}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <IconLabel {...description} />
        {stop.travelMinutesFromPrev === undefined ? (
          <AppText variant="captionStrong" color="primary">
            {t('editor.setMinutes')}
          </AppText>
        ) : (
          <Icon name="edit" size={14} color="outline" />
        )}
      </TouchTarget>
      {isSheetOpen && <LegSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
