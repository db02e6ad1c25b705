import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../../hooks/useGuideIndex';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { findNewWarnings } from '../../../lib/checks/planChecks';
import { findBestOrder } from '../../../lib/plan/bestOrder';
import type { Plan } from '../../../lib/plan/schema';
import { spacing } from '../../../theme/tokens';
import { ActionButton } from '../../../ui/ActionButton';
import { AppText } from '../../../ui/AppText';
import { ModalSheet, SheetSection } from '../../../ui/ModalSheet';
import { NoticeBanner } from '../../../ui/NoticeBanner';
import { SwitchRow } from '../../../ui/SwitchRow';
import { describeCheck } from '../../common/describeCheck';
import { StopNumber } from '../../common/StopNumber';
import { useStopName } from '../../common/useStopName';
import { usePlanEdits } from '../usePlanEdits';

type Props = { plan: Plan; onClose: () => void };

/** Previews the order with least travel, with its saving and new warnings, and applies it on request. */
export function BestOrderSheet({ plan, onClose }: Props): ReactElement {
  const localization = useLocalization();
  const { t, formatDuration } = localization;
  const guideIndex = useGuideIndex();
  const { editPlanWithUndo } = usePlanEdits(plan.id);
  const [keepLastStop, setKeepLastStop] = useState(false);
  const { plan: orderedPlan, savedMinutes } = useMemo(
    () => findBestOrder(plan, guideIndex, { keepLastStop }),
    [plan, guideIndex, keepLastStop],
  );
  const getStopName = useStopName();

  const warnings = findNewWarnings(plan, orderedPlan, guideIndex).map((warning) => {
    const description = describeCheck(warning, localization);
    const stop = 'stopId' in warning ? plan.stops.find(({ id }) => id === warning.stopId) : undefined;
    return stop ? { ...description, message: `${getStopName(stop)}: ${description.message}` } : description;
  });

  function applyOrder(): void {
    onClose();
    editPlanWithUndo(() => orderedPlan, {
      messageKey: 'bestOrder.applied',
      values: { duration: formatDuration(savedMinutes) },
    });
  }

  return (
    <ModalSheet title={t('bestOrder.title')} message={t('bestOrder.hint')} onClose={onClose}>
      <SwitchRow label={t('bestOrder.keepLastStop')} isOn={keepLastStop} onChange={setKeepLastStop} />
      {savedMinutes > 0 ? (
        <SheetSection>
          <NoticeBanner
            tone="success"
            icon="auto-awesome"
            message={t('bestOrder.saving', { duration: formatDuration(savedMinutes) })}
          />
          {warnings.map((warning, index) => (
            <NoticeBanner key={index} {...warning} />
          ))}
          {orderedPlan.stops.map((stop, index) => (
            <View key={stop.id} style={styles.stop}>
              <StopNumber stopIndex={index} />
              <AppText style={styles.stopName}>{getStopName(stop)}</AppText>
            </View>
          ))}
          <ActionButton label={t('bestOrder.apply')} onPress={applyOrder} style={styles.button} />
        </SheetSection>
      ) : (
        <SheetSection>
          <NoticeBanner tone="success" message={t('bestOrder.alreadyBest')} />
        </SheetSection>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 2 },
  stopName: { flex: 1 },
  button: { marginTop: spacing.sm },
});
