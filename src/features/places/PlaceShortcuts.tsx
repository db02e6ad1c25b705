import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Place } from '../../lib/guide/schema';
import { openTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { Icon, type IconName } from '../../ui/Icon';

export function PlaceShortcuts({ place }: { place: Place }): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  return (
    <View style={styles.row}>
      <Shortcut
        icon="map"
        label={t('place.showOnMap')}
        onPress={() => openTab(navigation, { screen: 'Map', params: { placeId: place.id } })}
      />
      {!place.isBoatOnly && (
        <Shortcut
          icon="local-taxi"
          label={t('driverCard.title')}
          onPress={() => navigation.navigate('DriverCard', { placeId: place.id })}
        />
      )}
    </View>
  );
}

function Shortcut({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return (
    <ContentCard aria-label={label} onPress={onPress} style={styles.shortcut}>
      <Icon name={icon} size={18} color="primary" />
      <AppText variant="captionStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    padding: spacing.sm,
  },
  label: { flexShrink: 1 },
});
