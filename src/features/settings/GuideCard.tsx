import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { getBodrumDate, getBodrumMinutes } from '../../lib/time/bodrumTime';
import { toClockTime } from '../../lib/time/clockTime';
import { useServices } from '../../services/ServicesContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { IconLabel } from '../../ui/IconLabel';
import { GuidePicture } from '../common/GuidePicture';
import { UpdateControls } from './UpdateControls';

/** The version of the guide in use, and the controls that update it. */
export function GuideCard(): ReactElement {
  const { t, formatDate } = useLocalization();
  const { bundledGuide, guideClient } = useServices();
  const { guide } = useGuideIndex();
  const version = useAppStore('guide', (state) => state.version);
  const publishedAt = useAppStore('guide', (state) => state.publishedAt);
  return (
    <ContentCard style={styles.card}>
      <View style={styles.header}>
        <GuidePicture photos={[{ key: bundledGuide.heroPictureKey }]} size="thumbnail" style={styles.picture} />
        <View style={styles.title}>
          <AppText variant="headline">{t('guideUpdate.version', { version })}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('guideUpdate.published', { date: formatDate(getBodrumDate(new Date(publishedAt)), 'full') })}
          </AppText>
        </View>
      </View>
      <View style={styles.facts}>
        <IconLabel icon="offline-pin" label={t('guideUpdate.offlinePlaces', { count: guide.places.length })} />
        {guideClient ? <LastCheckLabel /> : <IconLabel icon="update" label={t('guideUpdate.viaAppUpdates')} />}
      </View>
      {guideClient && <UpdateControls />}
    </ContentCard>
  );
}

function LastCheckLabel(): ReactElement {
  const { t, formatDate } = useLocalization();
  const lastUpdateCheck = useAppStore('guide', (state) => state.lastUpdateCheck);
  if (lastUpdateCheck === undefined) return <IconLabel icon="history" label={t('guideUpdate.neverChecked')} />;
  const instant = new Date(lastUpdateCheck);
  const date = getBodrumDate(instant);
  const time = toClockTime(getBodrumMinutes(date, instant));
  return <IconLabel icon="history" label={t('guideUpdate.lastCheck', { date: formatDate(date, 'full'), time })} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  picture: { width: 56, height: 56, borderRadius: radii.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
  facts: { gap: spacing.xs },
});
