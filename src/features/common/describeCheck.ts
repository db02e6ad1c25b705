import type { Localization } from '../../i18n/createLocalization';
import type { NewWarning } from '../../lib/checks/planChecks';
import { toClockTime } from '../../lib/time/clockTime';
import type { IconName } from '../../ui/Icon';
import type { NoticeTone } from '../../ui/NoticeBanner';

export type CheckDescription = { icon: IconName; message: string; tone: NoticeTone };

/** Returns the `NoticeBanner` props for a timeline check. Published hours change, so none states a closure as fact. */
export function describeCheck(check: NewWarning, { t, localize, formatDuration }: Localization): CheckDescription {
  const createWarning = (icon: IconName, message: string): CheckDescription => ({ icon, message, tone: 'warning' });
  switch (check.kind) {
    case 'closedThatDay':
      return createWarning('event-busy', t(`checks.closedOn.${check.weekday}`));
    case 'notYetOpen':
      return createWarning('schedule', t('checks.notYetOpen', { time: toClockTime(check.opensMinutes) }));
    case 'closesDuringVisit':
      return createWarning('schedule', t('checks.closesDuringVisit', { time: toClockTime(check.closesMinutes) }));
    case 'alreadyClosed':
      return createWarning('schedule', t('checks.alreadyClosed', { time: toClockTime(check.closesMinutes) }));
    case 'afterDark':
      return createWarning('bedtime', t('checks.afterDark', { time: toClockTime(check.sunsetMinutes) }));
    case 'longWalk':
      return createWarning('hiking', t('checks.longWalk', { duration: formatDuration(check.travelMinutes) }));
    case 'lateReturn':
      return createWarning('alarm', t('checks.lateReturn', { duration: formatDuration(check.lateMinutes) }));
    case 'publicHoliday':
      return { icon: 'flag', message: t('checks.publicHoliday', { title: localize(check.event.title) }), tone: 'info' };
    case 'market':
      return { icon: 'storefront', message: t('checks.market', { title: localize(check.event.title) }), tone: 'info' };
  }
}
