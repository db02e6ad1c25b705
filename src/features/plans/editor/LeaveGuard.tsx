import { type NavigationAction, useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useAppStore, useStores } from '../../../hooks/useAppStore';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { ActionButton } from '../../../ui/ActionButton';
import { ModalSheet, SheetSection } from '../../../ui/ModalSheet';
import { useDiscardBlankDraft } from './useDiscardBlankDraft';
import { useSaveDraft } from './useSaveDraft';

/**
 * Asks what to do with a draft on the back button, Android's back and the iOS back swipe. An editor that is closed
 * from a screen above it does not ask; its draft stays, and Home and My Plans offer it.
 */
export function LeaveGuard({ planId }: { planId: string }): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { drafts } = useStores();
  const hasDraft = useAppStore('drafts', (state) => planId in state.draftsById);
  const isBlank = useDiscardBlankDraft(planId);
  const { saveDraft } = useSaveDraft(planId);
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasDraft && !isBlank && isFocused, ({ data }) => {
    // Save and Delete remove the draft and leave before this component has re-rendered.
    if (planId in drafts.getState().draftsById) setPendingAction(data.action);
    else navigation.dispatch(data.action);
  });

  if (!pendingAction) return null;
  const closeSheet = (): void => setPendingAction(undefined);
  const leaveEditor = (): void => navigation.dispatch(pendingAction);

  function saveAndLeave(): void {
    closeSheet();
    void saveDraft(leaveEditor);
  }

  function discardAndLeave(): void {
    closeSheet();
    drafts.getState().discardDraft(planId);
    leaveEditor();
  }

  return (
    <ModalSheet title={t('editor.leaveTitle')} message={t('editor.leaveMessage')} onClose={closeSheet}>
      <SheetSection>
        <ActionButton label={t('editor.save')} onPress={saveAndLeave} />
        <ActionButton variant="danger" label={t('editor.discard')} onPress={discardAndLeave} />
        <ActionButton variant="text" label={t('editor.keepEditing')} onPress={closeSheet} />
      </SheetSection>
    </ModalSheet>
  );
}
