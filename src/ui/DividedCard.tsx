import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { ContentCard } from './ContentCard';

/** A card with a line between its children. */
export function DividedCard({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <ContentCard>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && [styles.dividedRow, { borderColor: colors.border }]}>
          {child}
        </View>
      ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  dividedRow: { borderTopWidth: 1 },
});
