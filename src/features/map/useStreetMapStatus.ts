import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useShowToast } from '../../hooks/useShowToast';
import { useLocalization } from '../../i18n/LocalizationProvider';

const LOAD_TIMEOUT_MILLISECONDS = 10_000;

/** `idle` waits for a connection and for the Map tab to be on screen. */
type Phase = 'idle' | 'loading' | 'ready' | 'failed';

export type StreetMapStatus = {
  phase: Phase;
  /** True from a failure or a lost connection until the map is ready again, so also during a retry. */
  isUnavailable: boolean;
  reportReady: () => void;
  reportFailure: () => void;
  retry: () => void;
};

/** Decides when the street map loads. Each load counts against the key's quota, so none starts off screen. */
export function useStreetMapStatus(): StreetMapStatus {
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const { language } = useLocalization();
  const [phase, setPhase] = useState<Phase>('idle');
  const [isUnavailable, setIsUnavailable] = useState(isOffline);
  const [loadedLanguage, setLoadedLanguage] = useState(language);

  if (isOffline && !isUnavailable) setIsUnavailable(true);
  if (phase !== 'idle' && (isOffline || language !== loadedLanguage)) setPhase('idle');
  if (phase === 'idle' && isFocused && !isOffline) {
    setLoadedLanguage(language);
    setPhase('loading');
  }

  const reportReady = useCallback(() => {
    setPhase('ready');
    setIsUnavailable(false);
  }, []);

  const reportFailure = useCallback(() => {
    setPhase('failed');
    setIsUnavailable(true);
  }, []);

  useEffect(() => {
    if (phase !== 'loading') return;
    const timeoutId = setTimeout(reportFailure, LOAD_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [phase, loadedLanguage, reportFailure]);

  function retry(): void {
    if (isOffline) showToast({ messageKey: 'map.stillOffline' });
    else setPhase('idle');
  }

  return { phase, isUnavailable, reportReady, reportFailure, retry };
}
