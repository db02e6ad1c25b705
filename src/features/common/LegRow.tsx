import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { TravelMode } from '../../lib/guide/schema';
import { isBoatLeg } from '../../lib/plan/legs';
import type { PlanStop } from '../../lib/plan/schema';
import { spacing } from '../../theme/tokens';
import { IconLabel } from '../../ui/IconLabel';
import { describeLeg } from './describeLeg';
import { TimelineRow } from './TimelineRow';

type Props = { origin: PlanStop; destination: PlanStop; mode: TravelMode };

/** A read-only timeline row for the leg between two stops. */
export function LegRow({ origin, destination, mode }: Props): ReactElement {
  const localization = useLocalization();
  return (
    <TimelineRow>
      <View style={styles.leg}>
        <IconLabel {...describeLeg(destination, isBoatLeg(origin, destination), mode, localization)} />
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  leg: { paddingHorizontal: spacing.sm, paddingVertical: 10 },
});
