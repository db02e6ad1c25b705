import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import type { Category, Place } from '../../lib/guide/schema';
import { isWithinBounds } from '../../lib/map/bounds';
import type { ScaleRange } from '../../lib/map/camera';
import { canSplitCluster } from '../../lib/map/clusterZoom';
import type { Pin } from '../../lib/map/markers';
import type { TabParams } from '../../navigation/routes';
import type { MapCamera } from './useMapCamera';

export type MapSelection = {
  /** Undefined stands for all categories. */
  category: Category | undefined;
  places: Place[];
  /** None, one place, or the places of a cluster that zooming does not split. */
  selectedPlaces: Place[];
  selectCategory: (category: Category | undefined) => void;
  selectMarker: (pins: Pin[]) => void;
  clearSelection: () => void;
};

/** Holds the category filter and the selection, and moves `mapCamera` to match them and the route's `params`. */
export function useMapSelection(params: TabParams['Map'], mapCamera: MapCamera, scales: ScaleRange): MapSelection {
  const { guide, placesById } = useGuideIndex();
  const [category, setCategory] = useState<Category>();
  const [selectedPlaceIds, setSelectedPlaceIds] = useState<string[]>([]);
  const places = useMemo(() => filterByCategory(guide.places, category), [guide, category]);
  const selectedPlaces = useMemo(
    () => selectedPlaceIds.flatMap((placeId) => placesById.get(placeId) ?? []),
    [selectedPlaceIds, placesById],
  );
  const clearSelection = useCallback(() => setSelectedPlaceIds([]), []);

  function showPlace(place: Place): void {
    if (category !== place.category) setCategory(undefined);
    setSelectedPlaceIds([place.id]);
    mapCamera.centerOn(place, scales.place);
  }

  /** Moves the camera to the category's places, unless `isAlreadyVisible` holds for one of them. */
  function showCategory(newCategory: Category | undefined, isAlreadyVisible?: (place: Place) => boolean): void {
    const newPlaces = filterByCategory(guide.places, newCategory);
    setCategory(newCategory);
    clearSelection();
    if (newPlaces.length === 0 || (isAlreadyVisible && newPlaces.some(isAlreadyVisible))) return;
    mapCamera.fitPositions(newPlaces);
  }

  function selectCategory(newCategory: Category | undefined): void {
    const bounds = mapCamera.boundsStore.getState();
    showCategory(newCategory, bounds && ((place) => isWithinBounds(place, bounds)));
  }

  function selectMarker(pins: Pin[]): void {
    const currentScale = mapCamera.getCurrentScale();
    if (canSplitCluster(pins, currentScale, scales)) {
      mapCamera.zoomInOn(pins);
    } else {
      setSelectedPlaceIds(pins.map((pin) => pin.id));
      mapCamera.centerOn(pins[0]!, currentScale);
    }
  }

  // Each navigation creates a new `params` object, also when it names the same place again.
  const [appliedParams, setAppliedParams] = useState<TabParams['Map']>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    const place = params?.placeId === undefined ? undefined : placesById.get(params.placeId);
    if (place) showPlace(place);
    else if (params?.category) showCategory(params.category);
  }

  const hasSelection = selectedPlaces.length > 0;
  useFocusEffect(
    useCallback(() => {
      if (!hasSelection) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clearSelection();
        return true;
      });
      return () => subscription.remove();
    }, [hasSelection, clearSelection]),
  );

  return { category, places, selectedPlaces, selectCategory, selectMarker, clearSelection };
}

function filterByCategory(places: Place[], category: Category | undefined): Place[] {
  return category === undefined ? places : places.filter((place) => place.category === category);
}
