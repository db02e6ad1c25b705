import type { ReactElement } from 'react';

import { ChangeWarning } from '../features/common/ChangeWarning';
import { SectionChips } from '../features/practical/SectionChips';
import { TopicCard } from '../features/practical/TopicCard';
import { useGuideIndex } from '../hooks/useGuideIndex';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { RootScreenProps } from '../navigation/routes';
import { ActionButton } from '../ui/ActionButton';
import { bottomBarStyles } from '../ui/BottomBar';
import { EmptyStateView } from '../ui/EmptyStateView';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';

const EMERGENCY_NUMBER = '112';

export function PracticalGuideScreen({ navigation, route }: RootScreenProps<'PracticalGuide'>): ReactElement {
  const { t } = useLocalization();
  const openUrl = useOpenUrl();
  const section = route.params?.section ?? 'transport';
  const topics = useGuideIndex().guide.practicalTopics.filter((topic) => topic.section === section);
  return (
    <ScreenLayout
      title={t('practical.title')}
      hasBackButton
      footer={
        <ActionButton
          variant="danger"
          icon="call"
          label={t('practical.call', { number: EMERGENCY_NUMBER })}
          onPress={() => openUrl(`tel:${EMERGENCY_NUMBER}`)}
          style={bottomBarStyles.primaryButton}
        />
      }
    >
      <ScreenScrollView>
        <SectionChips
          selectedSection={section}
          onChange={(newSection) => navigation.setParams({ section: newSection })}
        />
        {topics.map((topic) => (
          <TopicCard key={topic.id} topic={topic} />
        ))}
        {topics.length === 0 ? <EmptyStateView icon="menu-book" title={t('practical.empty')} /> : <ChangeWarning />}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
