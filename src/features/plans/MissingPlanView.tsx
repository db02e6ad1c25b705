import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { openTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { EmptyStateView } from '../../ui/EmptyStateView';
import { ScreenLayout } from '../../ui/ScreenLayout';

/** Replaces a screen whose plan was deleted or discarded elsewhere. */
export function MissingPlanView(): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  return (
    <ScreenLayout hasBackButton>
      <EmptyStateView
        icon="route"
        title={t('plans.missing')}
        action={{ label: t('plans.title'), onPress: () => openTab(navigation, { screen: 'Plans' }) }}
      />
    </ScreenLayout>
  );
}
