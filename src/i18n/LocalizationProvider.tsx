import { createContext, type PropsWithChildren, type ReactElement, useContext, useMemo } from 'react';

import type { Language } from '../lib/text/languages';
import { createLocalization, type Localization } from './createLocalization';

const LocalizationContext = createContext(createLocalization('en'));

type Props = PropsWithChildren<{ language: Language }>;

export function LocalizationProvider({ language, children }: Props): ReactElement {
  const localization = useMemo(() => createLocalization(language), [language]);
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export function useLocalization(): Localization {
  return useContext(LocalizationContext);
}
