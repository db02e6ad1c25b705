import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { PlanDay } from '../../lib/today/planDay';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { TouchTarget } from '../../ui/TouchTarget';
import { DayActions } from './DayActions';
import { DaySummary } from './DaySummary';
import { DelayNotice } from './DelayNotice';
import { useTodayPlanDays } from './usePlanDays';

/** Today's most relevant saved plan, with a row for each other plan of the day. Nothing on a day without a plan. */
export function TodayCard(): ReactElement | null {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const [day, ...otherDays] = useTodayPlanDays();
  if (!day) return null;

  const openDay = ({ savedPlan }: PlanDay): void => navigation.navigate('Today', { planId: savedPlan.id });
  return (
    <ContentCard style={[styles.card, day.phase.kind !== 'finished' && { borderColor: colors.primary }]}>
      <View style={styles.content}>
        <TouchTarget onPress={() => openDay(day)} style={styles.summary}>
          <View style={styles.header}>
            <AppText variant="bodyStrong" style={styles.title}>
              {t('today.open', { title: day.savedPlan.title })}
            </AppText>
            <Icon name="chevron-right" />
          </View>
          <DaySummary day={day} />
        </TouchTarget>
        {day.phase.kind !== 'finished' && (
          <>
            <DelayNotice day={day} />
            <View style={styles.actions}>
              <DayActions key={day.savedPlan.id} day={day} phase={day.phase} />
            </View>
          </>
        )}
      </View>
      {otherDays.map((otherDay) => (
        <View key={otherDay.savedPlan.id} style={[styles.otherDay, { borderColor: colors.border }]}>
          <ListRow
            icon={otherDay.phase.kind === 'finished' ? 'check-circle-outline' : 'schedule'}
            label={otherDay.savedPlan.title}
            description={t('today.alsoToday', { time: otherDay.delayedPlan.startTime })}
            trailing={<Icon name="chevron-right" />}
            onPress={() => openDay(otherDay)}
          />
        </View>
      ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg },
  content: { gap: spacing.md, padding: spacing.lg },
  summary: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  otherDay: { borderTopWidth: 1 },
});
