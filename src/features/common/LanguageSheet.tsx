import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { LANGUAGES } from '../../lib/text/languages';
import { OptionSheet } from '../../ui/OptionSheet';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t, language } = useLocalization();
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return (
    <OptionSheet
      title={t('common.language')}
      options={LANGUAGE_OPTIONS}
      selectedValue={language}
      onSelect={(value) => updateSettings({ language: value })}
      onClose={onClose}
    />
  );
}
