import { useEffect, useEffectEvent } from 'react';

import { describeUpdateResult } from '../features/settings/describeUpdateResult';
import { useStores } from '../hooks/useAppStore';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useServices } from '../services/ServicesContext';
import type { UpdateStatus } from '../store/guideStore';

/** A group of its own, so that a result in the background never replaces a toast about the user's action. */
const TOAST_GROUP_KEY = 'guideUpdate';

/** Runs the daily check at launch, and later if it falls due or the connection returns while the app stays open. */
export function useAutomaticGuideUpdate(): void {
  const { guide, toasts } = useStores();
  const { clock, network } = useServices();
  const localization = useLocalization();

  function showResult(status: UpdateStatus): void {
    const result = describeUpdateResult(status, localization);
    if (!result || status.kind === 'upToDate') return;
    const acceptDownload = (): void => void guide.getState().acceptDownload().then(showResult);
    toasts.getState().showToast({
      messageKey: result.messageKey,
      values: result.values,
      isError: status.kind === 'failed',
      groupKey: TOAST_GROUP_KEY,
      action:
        status.kind === 'awaitingConsent' ? { labelKey: 'guideUpdate.download', onPress: acceptDownload } : undefined,
    });
  }

  const updateIfDue = useEffectEvent(async () => {
    const status = await guide.getState().updateIfDue();
    if (status) showResult(status);
  });

  useEffect(() => {
    void updateIfDue();
    const unsubscribeFunctions = [
      clock.subscribe(() => void updateIfDue()),
      network.subscribe(() => void updateIfDue()),
      // Any change of the guide's state makes the toast about the previous result obsolete.
      guide.subscribe(() => toasts.getState().dismissToastGroup(TOAST_GROUP_KEY)),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [guide, toasts, clock, network]);
}
