import { type ReactElement, useState } from 'react';

import { LanguageSheet } from '../features/common/LanguageSheet';
import { HomeTiles } from '../features/home/HomeTiles';
import { DraftList } from '../features/plans/DraftList';
import { TodayCard } from '../features/today/TodayCard';
import { useLocalization } from '../i18n/LocalizationProvider';
import { openItineraryList, openTab, useRootNavigation } from '../navigation/useRootNavigation';
import { ActionButton } from '../ui/ActionButton';
import { IconButton } from '../ui/IconButton';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function HomeScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ScreenLayout
      title={t('home.title')}
      actions={<IconButton icon="language" label={t('common.language')} onPress={() => setIsSheetOpen(true)} />}
    >
      <ScreenScrollView>
        <ActionButton
          variant="tonal"
          label={t('home.search')}
          onPress={() => openTab(navigation, { screen: 'Explore', params: { screen: 'Search' } })}
        />
        <TodayCard />
        <DraftList />
        <ActionButton label={t('home.planYourDay')} onPress={() => openItineraryList(navigation)} />
        <HomeTiles />
      </ScreenScrollView>
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </ScreenLayout>
  );
}
