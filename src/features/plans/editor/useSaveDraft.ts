import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useStores } from '../../../hooks/useAppStore';
import { findPlanErrors } from '../../../lib/plan/findPlanErrors';
import { describePlanError } from '../../common/describePlanError';
import { getCurrentPlan } from '../usePlanSelector';

type SaveDraft = {
  isSaving: boolean;
  /** Returns whether the plan is within its limits, and otherwise shows the first one that it breaks. */
  validatePlan: () => boolean;
  /** Calls `onSaved` only after storage has accepted the plan. */
  saveDraft: (onSaved: () => void) => Promise<void>;
};

export function useSaveDraft(planId: string): SaveDraft {
  const stores = useStores();
  const { showToast } = stores.toasts.getState();
  const [isSaving, setIsSaving] = useState(false);
  // State reaches the button a render later, which a double tap can beat.
  const isSavingRef = useRef(false);

  function validatePlan(): boolean {
    const plan = getCurrentPlan(stores, planId);
    if (!plan) return false;
    const [error] = findPlanErrors(plan);
    if (!error) return true;
    showToast({ ...describePlanError(error), isError: true });
    return false;
  }

  async function saveDraft(onSaved: () => void): Promise<void> {
    if (isSavingRef.current || !validatePlan()) return;
    Keyboard.dismiss();
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      await stores.drafts.getState().saveDraft(planId);
    } catch {
      showToast({ messageKey: 'editor.saveFailed', isError: true });
      return;
    } finally {
      isSavingRef.current = false;
      setIsSaving(false);
    }
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({ messageKey: 'editor.saved' });
    onSaved();
  }

  return { isSaving, validatePlan, saveDraft };
}
