import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { AppText } from '../../ui/AppText';

/** The length of a list. TalkBack reads it out when a query or filter changes it. */
export function PlaceCount({ count }: { count: number }): ReactElement {
  const { t } = useLocalization();
  return (
    <AppText variant="caption" color="textSecondary" aria-live="polite">
      {t('common.placeCount', { count })}
    </AppText>
  );
}
