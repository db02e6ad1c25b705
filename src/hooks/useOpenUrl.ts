import { useServices } from '../services/ServicesContext';
import { useShowToast } from './useShowToast';

/** Returns a function that opens a URL in another app, and shows a toast when none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { urlOpener } = useServices();
  const showToast = useShowToast();
  return (url) => {
    urlOpener.openUrl(url).catch(() => showToast({ messageKey: 'common.linkFailed', isError: true }));
  };
}
