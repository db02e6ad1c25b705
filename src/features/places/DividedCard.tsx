import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { ContentCard } from '../../ui/ContentCard';

/** A card with a line between its children. */
export function DividedCard({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <ContentCard>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {child}
        </Fragment>
      ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.lg },
});
