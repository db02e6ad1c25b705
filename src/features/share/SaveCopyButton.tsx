import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type ReactElement, useRef, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useShowToast } from '../../hooks/useShowToast';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { createPlan } from '../../lib/plan/createPlan';
import type { SharedPlan } from '../../lib/share/planLink';
import { openTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/ServicesContext';
import { ActionButton } from '../../ui/ActionButton';
import { bottomBarStyles } from '../../ui/BottomBar';

/** Stores `plan` under a new id, once, and closes the preview. */
export function SaveCopyButton({ plan }: { plan: SharedPlan }): ReactElement {
  const { t } = useLocalization();
  const { clock } = useServices();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const savePlan = useAppStore('plans', (state) => state.savePlan);
  const [isSaving, setIsSaving] = useState(false);
  // The second tap of a double tap can arrive before `isSaving` disables the button.
  const isSaveStartedRef = useRef(false);

  function closePreview(): void {
    // Opening a tab would close an editor beneath the preview, which may have unsaved changes.
    const isEditorOpen = navigation.getState().routes.some((route) => route.name === 'PlanEditor');
    if (isEditorOpen) navigation.goBack();
    else openTab(navigation, { screen: 'Plans' });
  }

  async function saveCopy(): Promise<void> {
    if (isSaveStartedRef.current) return;
    isSaveStartedRef.current = true;
    setIsSaving(true);
    try {
      await savePlan(createPlan(plan, clock.getTime()));
    } catch {
      isSaveStartedRef.current = false;
      setIsSaving(false);
      showToast({ messageKey: 'sharedPlan.saveFailed', isError: true });
      return;
    }
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({ messageKey: 'sharedPlan.saved' });
    if (navigation.isFocused()) closePreview();
  }

  return (
    <ActionButton
      icon="bookmark-add"
      label={t('sharedPlan.saveCopy')}
      isBusy={isSaving}
      onPress={saveCopy}
      style={bottomBarStyles.primaryButton}
    />
  );
}
