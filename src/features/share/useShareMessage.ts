import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { PlanContent } from '../../lib/plan/schema';
import { createPlanLink, fitsQrCode } from '../../lib/share/planLink';
import { useServices } from '../../services/ServicesContext';
import { describePlan } from './describePlan';

/** Telegram splits a longer message, which can cut the link. */
const MAX_UNSPLIT_MESSAGE_LENGTH = 4096;

export type ShareMessage = {
  /** `body`, then `url`. The link is last because `parsePlanLink` reads the last link of a message. */
  text: string;
  body: string;
  url: string;
  /** True when `includeNotes` is set and the link still lacks the notes. */
  areNotesTooLong: boolean;
  isLongMessage: boolean;
  qrCodeFit: 'fits' | 'fitsWithoutNotes' | 'tooLong';
};

/** Returns what is sent for `plan`, in the current language. `plan` is within the plan limits. */
export function useShareMessage(plan: PlanContent, includeNotes: boolean): ShareMessage {
  const localization = useLocalization();
  const guideIndex = useGuideIndex();
  const { shareBaseUrl: baseUrl } = useServices();
  const { t, language } = localization;

  const { url, areNotesOmitted } = createPlanLink(plan, { includeNotes, language, baseUrl });
  const instruction = t(baseUrl ? 'share.openByLink' : 'share.openByImport');
  const body = `${describePlan(plan, includeNotes, guideIndex, localization)}\n\n${instruction}`;
  const text = `${body}\n${url}`;

  function getQrCodeFit(): ShareMessage['qrCodeFit'] {
    if (fitsQrCode(url)) return 'fits';
    const linkWithoutNotes = createPlanLink(plan, { includeNotes: false, language, baseUrl });
    return fitsQrCode(linkWithoutNotes.url) ? 'fitsWithoutNotes' : 'tooLong';
  }

  return {
    text,
    body,
    url,
    areNotesTooLong: includeNotes && areNotesOmitted,
    isLongMessage: text.length > MAX_UNSPLIT_MESSAGE_LENGTH,
    qrCodeFit: getQrCodeFit(),
  };
}
