import type { Localization } from '../../i18n/createLocalization';

/** Returns `title`, or the default title while a draft's is blank. */
export function formatPlanTitle(title: string, t: Localization['t']): string {
  return title.trim() || t('plans.defaultTitle');
}
