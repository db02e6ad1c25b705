import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationProvider';
import { moveStop, removeStop } from '../../../lib/plan/editPlan';
import { type MenuItem, MenuSheet } from '../../../ui/MenuSheet';
import { usePlanEdits } from '../usePlanEdits';

type Props = {
  planId: string;
  stopId: string;
  stopName: string;
  index: number;
  isLast: boolean;
  /** Present while the stop has no note. */
  onAddNote?: () => void;
  onClose: () => void;
};

export function StopMenuSheet({ planId, stopId, stopName, index, isLast, onAddNote, onClose }: Props): ReactElement {
  const { t } = useLocalization();
  const { editPlan, editPlanWithUndo } = usePlanEdits(planId);

  function moveToIndex(toIndex: number): void {
    editPlan((plan, guideIndex) => moveStop(plan, index, toIndex, guideIndex));
    AccessibilityInfo.announceForAccessibility(t('editor.stopMoved', { name: stopName, number: toIndex + 1 }));
  }

  function removeWithUndo(): void {
    editPlanWithUndo((plan, guideIndex) => removeStop(plan, stopId, guideIndex), {
      messageKey: 'editor.stopRemoved',
      values: { name: stopName },
    });
  }

  const items: MenuItem[] = [
    { label: t('editor.moveUp'), icon: 'arrow-upward', isDisabled: index === 0, onPress: () => moveToIndex(index - 1) },
    { label: t('editor.moveDown'), icon: 'arrow-downward', isDisabled: isLast, onPress: () => moveToIndex(index + 1) },
    { label: t('editor.removeStop'), icon: 'delete-outline', isDestructive: true, onPress: removeWithUndo },
  ];
  if (onAddNote) items.unshift({ label: t('editor.notePlaceholder'), icon: 'edit-note', onPress: onAddNote });
  return <MenuSheet title={stopName} items={items} onClose={onClose} />;
}
