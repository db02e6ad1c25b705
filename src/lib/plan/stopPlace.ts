import type { Coordinates } from '../geo/coordinates';
import type { GuideIndex } from '../guide/guideIndex';
import type { LocalizedText } from '../text/localizedText';
import type { LegEndpoint } from './legs';

/** Returns the stop's current name and position, or its snapshot when the guide no longer lists the place. */
export function resolveStopPlace(stop: LegEndpoint, guideIndex: GuideIndex): Coordinates & { name: LocalizedText } {
  return guideIndex.placesById.get(stop.placeId) ?? stop.placeSnapshot;
}
