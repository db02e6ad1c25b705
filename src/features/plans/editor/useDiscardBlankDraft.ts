import { useEffect, useEffectEvent } from 'react';

import { useAppStore, useStores } from '../../../hooks/useAppStore';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { DraftsState } from '../../../store/draftsStore';

/** Returns whether the draft is a new plan without stops or a title of its own, and discards such a draft on unmount. */
export function useDiscardBlankDraft(planId: string): boolean {
  const { t } = useLocalization();
  const { drafts, plans } = useStores();

  function selectIsBlank({ draftsById }: DraftsState): boolean {
    const draft = draftsById[planId];
    const isNew = !(planId in plans.getState().plansById);
    return isNew && draft?.stops.length === 0 && draft.title === t('plans.defaultTitle');
  }

  const discardIfBlank = useEffectEvent(() => {
    if (selectIsBlank(drafts.getState())) drafts.getState().discardDraft(planId);
  });
  useEffect(() => () => discardIfBlank(), []);
  return useAppStore('drafts', selectIsBlank);
}
