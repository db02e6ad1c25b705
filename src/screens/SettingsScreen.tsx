import { type ReactElement, useState } from 'react';

import { LanguageSheet } from '../features/common/LanguageSheet';
import { LANGUAGE_NAMES } from '../i18n/languageNames';
import { useLocalization } from '../i18n/LocalizationProvider';
import { ContentCard } from '../ui/ContentCard';
import { ListRow } from '../ui/ListRow';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function SettingsScreen(): ReactElement {
  const { t, language } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ScreenLayout title={t('tabs.settings')}>
      <ScreenScrollView>
        <ContentCard>
          <ListRow
            icon="language"
            label={t('common.language')}
            description={LANGUAGE_NAMES[language]}
            onPress={() => setIsSheetOpen(true)}
          />
        </ContentCard>
      </ScreenScrollView>
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </ScreenLayout>
  );
}
