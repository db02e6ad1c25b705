import { useMemo } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Area } from '../../lib/guide/schema';
import { sortByName } from '../../lib/places/sortByName';
import type { Option } from '../../ui/OptionSheet';

/** Returns an option for each of `areas`, in the current language's alphabetical order. */
export function useAreaOptions(areas: readonly Area[]): Option<string>[] {
  const { language, localize } = useLocalization();
  return useMemo(
    () => sortByName(areas, language).map((area) => ({ value: area.id, label: localize(area.name) })),
    [areas, language, localize],
  );
}
