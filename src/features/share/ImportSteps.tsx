import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ContentCard } from '../../ui/ContentCard';
import { Icon } from '../../ui/Icon';

const STEPS = [
  { icon: 'chat-bubble-outline', messageKey: 'planImport.stepCopy' },
  { icon: 'content-paste', messageKey: 'planImport.stepPaste' },
  { icon: 'bookmark-border', messageKey: 'planImport.stepSave' },
] as const;

export function ImportSteps(): ReactElement {
  const { t } = useLocalization();
  return (
    <ContentCard style={styles.card}>
      {STEPS.map(({ icon, messageKey }) => (
        <View key={messageKey} style={styles.step}>
          <Icon name={icon} color="primary" />
          <AppText color="textSecondary" style={styles.text}>
            {t(messageKey)}
          </AppText>
        </View>
      ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginTop: spacing.sm, padding: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
