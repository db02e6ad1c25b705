import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { SHARE_ICON } from '../features/common/shareIcon';
import { BestOrderSheet } from '../features/plans/editor/BestOrderSheet';
import { EditorBody } from '../features/plans/editor/EditorBody';
import { LeaveGuard } from '../features/plans/editor/LeaveGuard';
import { useSaveDraft } from '../features/plans/editor/useSaveDraft';
import { formatPlanTitle } from '../features/plans/formatPlanTitle';
import { MissingPlanView } from '../features/plans/MissingPlanView';
import { usePlanEdits } from '../features/plans/usePlanEdits';
import { usePlanMenuItems } from '../features/plans/usePlanMenuItems';
import { usePlanSelector } from '../features/plans/usePlanSelector';
import { SharePlanSheet } from '../features/share/SharePlanSheet';
import { useExportMenuItems } from '../features/share/useExportMenuItems';
import { useShowToast } from '../hooks/useShowToast';
import { useLocalization } from '../i18n/LocalizationProvider';
import { MAX_STOP_COUNT } from '../lib/guide/schema';
import { isPlanFull } from '../lib/plan/editPlan';
import type { Plan, PlanContent } from '../lib/plan/schema';
import type { RootScreenProps } from '../navigation/routes';
import { openTab, useRootNavigation } from '../navigation/useRootNavigation';
import { ActionButton } from '../ui/ActionButton';
import { bottomBarStyles } from '../ui/BottomBar';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';
import { ScreenLayout } from '../ui/ScreenLayout';

const SHEETS = { share: SharePlanSheet, menu: EditorMenuSheet, bestOrder: BestOrderSheet };

type SheetName = keyof typeof SHEETS;

export function PlanEditorScreen({ route, navigation }: RootScreenProps<'PlanEditor'>): ReactElement {
  const { planId } = route.params;
  const { t } = useLocalization();
  const showToast = useShowToast();
  const plan = usePlanSelector(planId, omitTypedText);
  const { withdrawUndo } = usePlanEdits(planId);
  const { isSaving, validatePlan, saveDraft } = useSaveDraft(planId);
  const [openSheet, setOpenSheet] = useState<SheetName>();
  useFocusEffect(useCallback(() => withdrawUndo, [withdrawUndo]));
  if (!plan) return <MissingPlanView />;

  const openAddStop = (): void => {
    if (isPlanFull(plan)) showToast({ messageKey: 'plans.full', values: { maximum: MAX_STOP_COUNT }, isError: true });
    else navigation.navigate('AddStop', { planId });
  };

  return (
    <ScreenLayout
      hasBackButton
      title={t('editor.heading')}
      actions={
        <>
          <IconButton
            icon={SHARE_ICON}
            label={t('editor.share')}
            onPress={() => validatePlan() && setOpenSheet('share')}
          />
          <IconButton icon="more-vert" label={t('editor.more')} onPress={() => setOpenSheet('menu')} />
        </>
      }
      footer={
        <>
          <ActionButton
            variant="tonal"
            icon="add"
            label={t('addStop.title')}
            onPress={openAddStop}
            style={bottomBarStyles.secondaryButton}
          />
          <ActionButton
            label={t('editor.save')}
            isBusy={isSaving}
            onPress={() => void saveDraft(() => openTab(navigation, { screen: 'Plans' }))}
            style={bottomBarStyles.primaryButton}
          />
        </>
      }
    >
      <EditorBody planId={planId} plan={plan} onBestOrder={() => setOpenSheet('bestOrder')} />
      <LeaveGuard planId={planId} />
      {openSheet && <EditorSheet name={openSheet} planId={planId} onClose={() => setOpenSheet(undefined)} />}
    </ScreenLayout>
  );
}

/** The title and note fields subscribe to their own text, so typing does not re-render the screen. */
function omitTypedText(plan: Plan): PlanContent {
  return { ...plan, title: '', stops: plan.stops.map((stop) => ({ ...stop, note: '' })) };
}

/** Gives the open sheet the whole plan, text included. */
function EditorSheet({
  name,
  planId,
  onClose,
}: {
  name: SheetName;
  planId: string;
  onClose: () => void;
}): ReactElement | undefined {
  const plan = usePlanSelector(planId, (currentPlan) => currentPlan);
  const Sheet = SHEETS[name];
  return plan && <Sheet plan={plan} onClose={onClose} />;
}

function EditorMenuSheet({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const exportItems = useExportMenuItems(plan);
  const planItems = usePlanMenuItems(plan, () => openTab(navigation, { screen: 'Plans' }));
  return <MenuSheet title={formatPlanTitle(plan.title, t)} items={[...exportItems, ...planItems]} onClose={onClose} />;
}
