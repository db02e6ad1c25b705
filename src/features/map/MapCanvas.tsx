import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Bounds } from '../../lib/map/bounds';
import { COASTLINE_SCALES } from '../../lib/map/camera';
import type { PinMapProps } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { CategoryChips } from './CategoryChips';
import { CoastlineMap } from './CoastlineMap';
import { MapControls } from './MapControls';
import { ATTRIBUTION_HEIGHT, CHIP_ROW_HEIGHT, PANEL_OVERLAP } from './mapLayout';
import type { DistanceOrigin } from './useDistanceOrigin';
import type { MapCamera } from './useMapCamera';
import type { MapSelection } from './useMapSelection';
import { useMapSize } from './useMapSize';
import { UserPositionDot } from './UserPositionDot';
import type { StreetMapStatus } from './useStreetMapStatus';

/** On a lower map the zoom buttons would cover pins. They return when the list or the card closes. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 420;

type Props = { status: StreetMapStatus; mapCamera: MapCamera; selection: MapSelection; origin: DistanceOrigin };

/** The street map with its controls. Until the street map is ready, the coastline covers it. */
export function MapCanvas({ status, mapCamera, selection, origin }: Props): ReactElement {
  const { MapView } = useServices();
  const { scheme, colors, hues } = useTheme();
  const { language, localize } = useLocalization();
  const insets = useSafeAreaInsets();
  const openUrl = useOpenUrl();
  const [size, handleLayout] = useMapSize();
  const { boundsStore } = mapCamera;
  const { places, selectedPlaces } = selection;

  const theme = useMemo(
    () => ({ scheme, hues, surfaceColor: colors.surface, textColor: colors.text }),
    [scheme, hues, colors],
  );
  const pins = useMemo(
    () => places.map(({ id, lat, lon, category, name }) => ({ id, lat, lon, category, label: localize(name) })),
    [places, localize],
  );
  const pinMapProps: PinMapProps = {
    pins,
    selectedPlaceId: selectedPlaces[0]?.id,
    camera: mapCamera.camera,
    onBoundsChange: useCallback((bounds: Bounds) => boundsStore.setState(bounds), [boundsStore]),
    onMarkerPress: selection.selectMarker,
    onBackgroundPress: selection.clearSelection,
  };

  const isReady = status.phase === 'ready';
  const bottomInset = isReady ? ATTRIBUTION_HEIGHT : PANEL_OVERLAP;
  return (
    <View testID="map-canvas" onLayout={handleLayout} style={[styles.fill, !isReady && styles.underPanel]}>
      <View style={styles.fill}>
        {(isReady || status.phase === 'loading') && (
          <View aria-hidden={!isReady} style={styles.fill}>
            <MapView
              key={language}
              {...pinMapProps}
              theme={theme}
              language={language}
              onReady={status.reportReady}
              onFailure={status.reportFailure}
              onLinkPress={openUrl}
            />
          </View>
        )}
        {!isReady && <CoastlineMap {...pinMapProps} scales={COASTLINE_SCALES} bottomInset={PANEL_OVERLAP} />}
      </View>
      {origin.userPosition && (
        <UserPositionDot
          position={origin.userPosition}
          boundsStore={boundsStore}
          topInset={insets.top + CHIP_ROW_HEIGHT}
          bottomInset={bottomInset}
        />
      )}
      <CategoryChips selectedCategory={selection.category} onSelect={selection.selectCategory} />
      <MapControls
        origin={origin}
        bottomInset={bottomInset}
        hasZoomButtons={size.height >= MIN_HEIGHT_FOR_ZOOM_BUTTONS}
        onZoom={mapCamera.zoomBy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  underPanel: { marginBottom: -PANEL_OVERLAP },
});
