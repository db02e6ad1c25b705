import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { DividedCard } from '../../ui/DividedCard';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

export function AboutCard(): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  return (
    <DividedCard>
      <ListRow
        icon="menu-book"
        label={t('credits.title')}
        description={t('credits.summary')}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Sources')}
      />
      <ListRow
        icon="shield"
        label={t('privacy.title')}
        description={t('privacy.summary')}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Privacy')}
      />
    </DividedCard>
  );
}
