import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Plan } from '../../lib/plan/schema';
import { computeTimeline } from '../../lib/plan/timeline';
import { formatTimelineRange } from '../../lib/time/clockTime';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { IconButton } from '../../ui/IconButton';
import { IconLabel } from '../../ui/IconLabel';
import { MenuSheet } from '../../ui/MenuSheet';
import { TouchTarget } from '../../ui/TouchTarget';
import { GuidePicture } from '../common/GuidePicture';
import { MODE_ICONS } from '../common/icons';
import { useStopName } from '../common/useStopName';
import { usePlanMenuItems } from './usePlanMenuItems';

const PREVIEW_STOP_COUNT = 4;

export function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const { t, formatDate } = useLocalization();
  const navigation = useRootNavigation();
  const guideIndex = useGuideIndex();
  const getStopName = useStopName();
  const menuItems = usePlanMenuItems(plan);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { startMinutes, endMinutes } = computeTimeline(plan);
  const previewStops = plan.stops.slice(0, PREVIEW_STOP_COUNT);
  const stopNames = previewStops.map(getStopName);
  if (plan.stops.length > PREVIEW_STOP_COUNT) stopNames.push('…');

  return (
    <ContentCard>
      <TouchTarget onPress={() => navigation.navigate('PlanEditor', { planId: plan.id })}>
        <View style={styles.pictures}>
          {previewStops.map((stop) => (
            <GuidePicture
              key={stop.id}
              photos={guideIndex.placesById.get(stop.placeId)?.photos}
              size={previewStops.length < 3 ? 'cover' : 'thumbnail'}
              style={styles.picture}
            />
          ))}
        </View>
        <View style={styles.text}>
          <AppText variant="headline" style={styles.title}>
            {plan.title}
          </AppText>
          <View style={styles.facts}>
            {plan.date !== undefined && (
              <IconLabel
                icon="event"
                variant="captionStrong"
                color="primary"
                label={formatDate(plan.date, 'weekdayShort')}
              />
            )}
            <IconLabel icon="schedule" label={formatTimelineRange(startMinutes, endMinutes)} />
            <IconLabel icon={MODE_ICONS[plan.mode]} label={t('timeline.stopCount', { count: plan.stops.length })} />
          </View>
          <AppText variant="caption" color="textSecondary">
            {stopNames.join(' · ')}
          </AppText>
        </View>
      </TouchTarget>
      <View style={styles.menuButton}>
        <IconButton
          icon="more-vert"
          color="textSecondary"
          label={t('plans.options', { title: plan.title })}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && <MenuSheet title={plan.title} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </ContentCard>
  );
}

const PICTURE_HEIGHT = 88;

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', gap: 2, height: PICTURE_HEIGHT },
  picture: { flex: 1 },
  text: { gap: 6, padding: 14, paddingTop: spacing.md },
  title: { marginRight: spacing.xxl },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  menuButton: { position: 'absolute', top: PICTURE_HEIGHT, right: 0 },
});
