import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/tokens';
import { ContentCard } from '../../ui/ContentCard';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { SECTION_STYLES } from './practicalSections';

/** Home's section with one row for each section of the practical guide. */
export function PracticalLinks(): ReactElement {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  return (
    <>
      <SectionHeading title={t('practical.title')} />
      <ContentCard style={styles.card}>
        {SECTION_STYLES.map(({ section, icon }) => (
          <ListRow
            key={section}
            icon={icon}
            label={t(`practical.sections.${section}`)}
            description={t(`practical.hints.${section}`)}
            trailing={<Icon name="chevron-right" color="outline" />}
            onPress={() => navigation.navigate('PracticalGuide', { section })}
          />
        ))}
      </ContentCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
