import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { createPhoneUrl, getWebsiteHost } from '../../lib/places/placeDetails';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { DividedCard } from '../../ui/DividedCard';
import { Icon, type IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { ChangeWarning } from '../common/ChangeWarning';
import { SourceLink } from '../common/SourceLink';

/** Hours, price and contact details, with the warning that they may have changed. */
export function VisitSection({ place }: { place: Place }): ReactElement {
  const { t, localize, formatDuration } = useLocalization();
  const openUrl = useOpenUrl();
  const { sourcesById } = useGuideIndex();
  const { hoursText, priceText, openingHours, defaultVisitMinutes, phone, website } = place;
  const hoursSource = openingHours && sourcesById.get(openingHours.sourceId);
  const hours = hoursText ? localize(hoursText) : hoursSource && t('place.hoursInSource');
  return (
    <>
      <SectionHeading title={t('place.visit')} />
      <DividedCard>
        <FactRow icon="schedule" label={t('place.hours')} value={hours}>
          {hoursSource && <SourceLink source={hoursSource} />}
        </FactRow>
        <FactRow icon="payments" label={t('place.price')} value={priceText && localize(priceText)} />
        {defaultVisitMinutes !== undefined && (
          <FactRow icon="timelapse" label={t('place.suggestedDuration')} value={formatDuration(defaultVisitMinutes)} />
        )}
        {phone !== undefined && (
          <ListRow
            role="link"
            icon="call"
            label={t('place.call')}
            description={phone}
            trailing={<Icon name="chevron-right" />}
            onPress={() => openUrl(createPhoneUrl(phone))}
          />
        )}
        {website !== undefined && (
          <ListRow
            role="link"
            icon="public"
            label={t('place.website')}
            description={getWebsiteHost(website)}
            trailing={<Icon name="chevron-right" />}
            onPress={() => openUrl(website)}
          />
        )}
      </DividedCard>
      <ChangeWarning lastChecked={place.lastChecked} />
    </>
  );
}

type FactRowProps = PropsWithChildren<{ icon: IconName; label: string; value: string | undefined }>;

function FactRow({ icon, label, value, children }: FactRowProps): ReactElement {
  const { t } = useLocalization();
  const valueText = value ?? t('place.unknown');
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.text}>
        <View accessible aria-label={`${label}, ${valueText}`} style={styles.fact}>
          <AppText variant="bodyStrong" style={styles.factText}>
            {label}
          </AppText>
          <AppText color={value === undefined ? 'textSecondary' : 'text'} style={styles.factText}>
            {valueText}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  text: { flex: 1, gap: spacing.xs },
  // A short value shares the label's line, and a long one wraps below it.
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md, rowGap: 2 },
  factText: { maxWidth: '100%' },
});
