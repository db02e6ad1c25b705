import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { CalendarDate } from '../../lib/time/calendarDate';
import { IconLabel } from '../../ui/IconLabel';
import { NoticeBanner } from '../../ui/NoticeBanner';

export function ChangeWarning({ lastChecked }: { lastChecked?: CalendarDate }): ReactElement {
  const { t, formatDate } = useLocalization();
  return (
    <>
      <NoticeBanner message={t('common.changeWarning')} />
      {lastChecked !== undefined && (
        <IconLabel icon="history" label={t('common.lastChecked', { date: formatDate(lastChecked, 'full') })} />
      )}
    </>
  );
}
