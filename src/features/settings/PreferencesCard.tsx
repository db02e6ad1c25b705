import { type ReactElement, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { type Appearance, APPEARANCES } from '../../lib/settings/schema';
import { DividedCard } from '../../ui/DividedCard';
import { Icon, type IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { LanguageSheet } from '../common/LanguageSheet';

const APPEARANCE_ICONS: Record<Appearance, IconName> = { system: 'contrast', light: 'light-mode', dark: 'dark-mode' };

export function PreferencesCard(): ReactElement {
  const { t, language } = useLocalization();
  const appearance = useAppStore('settings', (state) => state.settings.appearance);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <DividedCard>
        <ListRow
          icon="language"
          label={t('common.language')}
          description={LANGUAGE_NAMES[language]}
          trailing={<Icon name="unfold-more" />}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={APPEARANCE_ICONS[appearance]}
          label={t('settings.appearance')}
          description={t(`settings.appearances.${appearance}`)}
          trailing={<Icon name="unfold-more" />}
          onPress={() => setOpenSheet('appearance')}
        />
      </DividedCard>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
            icon: APPEARANCE_ICONS[value],
          }))}
          selectedValue={appearance}
          onSelect={(value) => updateSettings({ appearance: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
