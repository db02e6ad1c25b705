import type { ReactElement } from 'react';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { DividedCard } from '../../ui/DividedCard';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import type { Credit } from './credits';

export function CreditsCard({ credits }: { credits: readonly Credit[] }): ReactElement {
  const { t } = useLocalization();
  const openUrl = useOpenUrl();
  return (
    <DividedCard>
      {credits.map(({ id, title, url }) => (
        <ListRow
          key={id}
          role="link"
          label={title}
          description={t(`credits.uses.${id}`)}
          trailing={<Icon name="open-in-new" size={16} color="primary" />}
          onPress={() => openUrl(url)}
        />
      ))}
    </DividedCard>
  );
}
