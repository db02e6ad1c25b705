import { useState } from 'react';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { type Coordinates, getDistanceMeters } from '../../lib/geo/coordinates';
import { getDefaultArea } from '../../lib/guide/guideIndex';
import type { UserPosition } from './locateUser';
import { useUserPosition } from './useUserPosition';

const METERS_PER_KILOMETER = 1000;

export type DistanceOrigin = {
  coordinates: Coordinates;
  /** Undefined while distances are measured from the user's position. */
  areaId: string | undefined;
  userPosition: UserPosition | undefined;
  isLocating: boolean;
  selectArea: (areaId: string) => void;
  selectUserPosition: () => void;
  formatDistanceTo: (destination: Coordinates) => string;
};

/** Measures from the user's position when it is known, unless they chose an area; otherwise from the area's centre. */
export function useDistanceOrigin(): DistanceOrigin {
  const { t, formatDistance } = useLocalization();
  const guideIndex = useGuideIndex();
  const { position, isLocating, requestPosition } = useUserPosition();
  const [choice, setChoice] = useState({ areaId: getDefaultArea(guideIndex).id, prefersPosition: true });
  const area = guideIndex.areasById.get(choice.areaId) ?? getDefaultArea(guideIndex);
  const originPosition = choice.prefersPosition ? position : undefined;
  const coordinates = originPosition ?? area;

  function formatDistanceTo(destination: Coordinates): string {
    const meters = getDistanceMeters(coordinates, destination);
    if (!originPosition?.isApproximate) return formatDistance(meters);
    const kilometers = Math.max(1, Math.round(meters / METERS_PER_KILOMETER));
    return t('map.approximateDistance', { distance: formatDistance(kilometers * METERS_PER_KILOMETER) });
  }

  return {
    coordinates,
    areaId: originPosition ? undefined : area.id,
    userPosition: position,
    isLocating,
    selectArea: (areaId) => setChoice({ areaId, prefersPosition: false }),
    selectUserPosition() {
      setChoice({ areaId: area.id, prefersPosition: true });
      void requestPosition();
    },
    formatDistanceTo,
  };
}
