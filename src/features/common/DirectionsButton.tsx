import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useShowToast } from '../../hooks/useShowToast';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { formatCoordinates, getDirectionsUrls } from '../../lib/directions/directionsUrls';
import { openFirstUrl } from '../../lib/directions/openFirstUrl';
import type { Coordinates } from '../../lib/geo/coordinates';
import type { TravelMode } from '../../lib/guide/schema';
import type { LocalizedText } from '../../lib/text/localizedText';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/ServicesContext';
import { ActionButton } from '../../ui/ActionButton';
import { type MenuItem, MenuSheet } from '../../ui/MenuSheet';

/** Why the sheet is shown instead of the maps app. */
type SheetReason = 'boatOnly' | 'offline' | 'noMapsApp';

type Props = {
  /** May name a place that the guide no longer lists. */
  placeId: string;
  destination: Coordinates & { name: LocalizedText };
  mode?: TravelMode;
  variant?: 'filled' | 'tonal';
  style?: StyleProp<ViewStyle>;
};

/** Hands `destination` to the phone's maps app, or opens a sheet with the alternatives. */
export function DirectionsButton({ placeId, destination, mode, variant = 'tonal', style }: Props): ReactElement {
  const { t, localize } = useLocalization();
  const { urlOpener } = useServices();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const isBoatOnly = useGuideIndex().placesById.get(placeId)?.isBoatOnly ?? false;
  const [sheetReason, setSheetReason] = useState<SheetReason>();
  const { name, lat, lon } = destination;
  const coordinates = formatCoordinates(destination);

  async function openMapsApp(): Promise<void> {
    const urls = getDirectionsUrls(Platform.OS === 'ios' ? 'ios' : 'android', {
      destination,
      label: localize(name),
      mode: isBoatOnly ? undefined : mode,
      isOffline,
    });
    const isOpened = await openFirstUrl(urls, urlOpener.openUrl);
    if (!isOpened) setSheetReason('noMapsApp');
  }

  async function copyCoordinates(): Promise<void> {
    const isCopied = await setStringAsync(coordinates).catch(() => false);
    if (isCopied) showToast({ messageKey: 'directions.coordinatesCopied' });
    else showToast({ messageKey: 'directions.copyFailed', values: { coordinates }, isError: true });
  }

  function requestDirections(): void {
    if (isBoatOnly) setSheetReason('boatOnly');
    else if (isOffline) setSheetReason('offline');
    else void openMapsApp();
  }

  const copyItem: MenuItem = {
    icon: 'content-copy',
    label: t('directions.copyCoordinates'),
    description: coordinates,
    onPress: copyCoordinates,
  };
  const driverItem: MenuItem = {
    icon: 'local-taxi',
    label: t('driverCard.title'),
    description: t('driverCard.hint'),
    onPress: () => navigation.navigate('DriverCard', { placeId, placeSnapshot: { name, lat, lon } }),
  };
  const mapsAppItem: MenuItem = { icon: 'open-in-new', label: t('directions.openAnyway'), onPress: openMapsApp };
  const sheetItems: Record<SheetReason, MenuItem[]> = {
    boatOnly: [copyItem, mapsAppItem],
    offline: [copyItem, driverItem, mapsAppItem],
    noMapsApp: isBoatOnly ? [copyItem] : [copyItem, driverItem],
  };

  return (
    <>
      <ActionButton
        variant={variant}
        icon="directions"
        label={t('directions.button')}
        onPress={requestDirections}
        style={style}
      />
      {sheetReason && (
        <MenuSheet
          title={t(`directions.${sheetReason}.title`)}
          message={t(`directions.${sheetReason}.message`)}
          items={sheetItems[sheetReason]}
          onClose={() => setSheetReason(undefined)}
        />
      )}
    </>
  );
}
