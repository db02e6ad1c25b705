import type { Localization } from '../../i18n/createLocalization';
import { sumFileBytes } from '../../lib/guide/manifest';
import { BYTES_PER_MEGABYTE } from '../../lib/guide/updatePolicy';
import type { UpdateStatus } from '../../store/guideStore';
import type { ToastRequest } from '../../store/toastStore';
import type { NoticeTone } from '../../ui/NoticeBanner';

type ResultMessage = Pick<ToastRequest, 'messageKey' | 'values'> & { tone: NoticeTone };

/** Returns the message for a finished check, or undefined before and during one. */
export function describeUpdateResult(status: UpdateStatus, { formatNumber }: Localization): ResultMessage | undefined {
  switch (status.kind) {
    case 'upToDate':
      return { messageKey: 'guideUpdate.upToDate', tone: 'success' };
    case 'updated':
      return { messageKey: 'guideUpdate.updated', tone: 'success' };
    case 'failed':
      return { messageKey: 'guideUpdate.failed', tone: 'danger' };
    case 'awaitingConsent': {
      const megabytes = formatNumber(sumFileBytes(status.manifest.files) / BYTES_PER_MEGABYTE, 1);
      return { messageKey: 'guideUpdate.meteredQuestion', values: { megabytes }, tone: 'info' };
    }
    default:
      return undefined;
  }
}
