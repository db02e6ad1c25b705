import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { EmptyStateView } from '../../ui/EmptyStateView';
import { ScreenLayout } from '../../ui/ScreenLayout';

/** Replaces a detail screen whose place or itinerary is not in the current guide. */
export function MissingEntryView(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <ScreenLayout hasBackButton>
      <EmptyStateView
        icon="wrong-location"
        title={t('common.noLongerListed')}
        message={t('common.noLongerListedHint')}
        action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
      />
    </ScreenLayout>
  );
}
