import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '../../hooks/useAppStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { DraftsState } from '../../store/draftsStore';
import { spacing } from '../../theme/tokens';
import { ContentCard } from '../../ui/ContentCard';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useRowDensity } from '../common/useRowDensity';
import { formatPlanTitle } from './formatPlanTitle';

/** Offers each unsaved draft, such as one recovered after a process kill. */
export function DraftList(): ReactElement | null {
  const draftIds = useAppStore(
    'drafts',
    useShallow((state: DraftsState) => Object.keys(state.draftsById)),
  );
  if (draftIds.length === 0) return null;
  return (
    <View style={styles.list}>
      {draftIds.map((planId) => (
        <DraftCard key={planId} planId={planId} />
      ))}
    </View>
  );
}

function DraftCard({ planId }: { planId: string }): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const hasIcon = useRowDensity() !== 'minimal';
  const title = useAppStore('drafts', (state) => state.draftsById[planId]?.title ?? '');
  return (
    <ContentCard>
      <ListRow
        icon={hasIcon ? 'edit-note' : undefined}
        label={t('plans.continueDraft')}
        description={`${formatPlanTitle(title, t)} · ${t('plans.unsaved')}`}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('PlanEditor', { planId })}
      />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
