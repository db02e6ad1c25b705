import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideIndex } from '../../hooks/useGuideIndex';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Source } from '../../lib/guide/schema';
import { createLinkIndex, searchLinks } from '../../lib/search/linkSearch';
import { spacing } from '../../theme/tokens';
import { ContentCard } from '../../ui/ContentCard';
import { EmptyStateView } from '../../ui/EmptyStateView';
import { SectionHeading } from '../../ui/SectionHeading';
import { useSearchListProps } from '../../ui/useSearchListProps';
import { SourceLink } from '../common/SourceLink';
import { CREDITS } from './credits';
import { CreditsCard } from './CreditsCard';
import { TopicRow } from './TopicRow';

type Props = { query: string; onClearQuery: () => void };

/** The credits and the guide's sources that match `query`. */
export function SourceList({ query, onClearQuery }: Props): ReactElement {
  const { t } = useLocalization();
  const { guide } = useGuideIndex();
  const searchListProps = useSearchListProps();
  const creditIndex = useMemo(() => createLinkIndex(CREDITS), []);
  const sourceIndex = useMemo(() => createLinkIndex(guide.sources), [guide]);
  const credits = searchLinks(creditIndex, query);
  const sources = useMemo(() => searchLinks(sourceIndex, query), [sourceIndex, query]);
  return (
    <FlashList
      // A new query starts at the top of its results.
      key={query}
      data={sources}
      keyExtractor={(source) => source.id}
      renderItem={renderSource}
      {...searchListProps}
      ListHeaderComponent={
        <View style={styles.header}>
          {query.trim() === '' && (
            <ContentCard>
              <TopicRow icon="auto-awesome" title={t('credits.originTitle')} text={t('credits.origin')} />
            </ContentCard>
          )}
          {credits.length > 0 && (
            <>
              <SectionHeading title={t('credits.licenses')} />
              <CreditsCard credits={credits} />
            </>
          )}
          {sources.length > 0 && <SectionHeading title={t('credits.guideSources', { total: sources.length })} />}
          {credits.length === 0 && sources.length === 0 && (
            <EmptyStateView
              icon="search-off"
              title={t('credits.noMatch')}
              action={{ label: t('common.clearSearch'), onPress: onClearQuery }}
            />
          )}
        </View>
      }
    />
  );
}

function renderSource({ item }: { item: Source }): ReactElement {
  return (
    <ContentCard style={styles.source}>
      <SourceLink source={item} />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  source: { marginBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
