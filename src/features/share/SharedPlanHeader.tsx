import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { SharedPlan } from '../../lib/share/planLink';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { IconLabel } from '../../ui/IconLabel';
import { MODE_ICONS } from '../common/icons';

export function SharedPlanHeader({ plan }: { plan: SharedPlan }): ReactElement {
  const { t, formatDate } = useLocalization();
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading">
        {plan.title.trim()}
      </AppText>
      <View style={styles.facts}>
        {plan.date && <IconLabel variant="body" icon="event" label={formatDate(plan.date, 'weekdayFull')} />}
        <IconLabel variant="body" icon={MODE_ICONS[plan.mode]} label={t(`modes.${plan.mode}`)} />
        {plan.returnTime && (
          <IconLabel variant="body" icon="alarm" label={t('share.backBy', { time: plan.returnTime })} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
});
