import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';

/** Returns the area's localized name, or undefined when the guide does not list it. */
export function useAreaName(areaId: string | undefined): string | undefined {
  const { localize } = useLocalization();
  const { areasById } = useGuideIndex();
  const area = areaId === undefined ? undefined : areasById.get(areaId);
  return area && localize(area.name);
}
