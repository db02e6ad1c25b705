import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MissingEntryView } from '../features/common/MissingEntryView';
import { DriverCard } from '../features/places/DriverCard';
import { useGuideIndex } from '../hooks/useGuideIndex';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { RootScreenProps } from '../navigation/routes';
import { AppText } from '../ui/AppText';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function DriverCardScreen({ route }: RootScreenProps<'DriverCard'>): ReactElement {
  const { t, localize, language } = useLocalization();
  const { placesById, areasById } = useGuideIndex();
  const place = placesById.get(route.params.placeId);
  const destination = place ?? route.params.placeSnapshot;
  if (!destination) return <MissingEntryView />;

  return (
    <ScreenLayout hasBackButton title={t('driverCard.title')}>
      <ScreenScrollView>
        <DriverCard destination={destination} area={place && areasById.get(place.areaId)} />
        {language !== 'tr' && (
          <View accessible>
            <AppText variant="caption" color="textSecondary">
              {t('driverCard.translation')}
            </AppText>
            <AppText>{t('driverCard.request')}</AppText>
            <AppText variant="bodyStrong">{localize(destination.name)}</AppText>
          </View>
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
