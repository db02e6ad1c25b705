import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

type Props = { title: string; action?: { label: string; onPress: () => void } };

export function SectionHeading({ title, action }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <ActionButton variant="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
  title: { flexShrink: 1 },
});
