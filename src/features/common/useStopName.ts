import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { LegEndpoint } from '../../lib/plan/legs';
import { resolveStopPlace } from '../../lib/plan/stopPlace';

/** Returns a function that gives a stop's localized name. */
export function useStopName(): (stop: LegEndpoint) => string {
  const { localize } = useLocalization();
  const guideIndex = useGuideIndex();
  return (stop) => localize(resolveStopPlace(stop, guideIndex).name);
}
