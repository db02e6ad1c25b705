import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radii } from '../theme/tokens';
import { TouchTarget } from './TouchTarget';

type Props = ViewProps & Pick<ComponentProps<typeof TouchTarget>, 'onPress'>;

/** A bordered surface without padding. With `onPress` it is one button, so it must not contain another. */
export function ContentCard({ onPress, style, ...viewProps }: Props): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style];
  return onPress ? (
    <TouchTarget {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.md, overflow: 'hidden' },
});
