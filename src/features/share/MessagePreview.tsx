import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import type { ShareMessage } from './useShareMessage';

const LINK_PREVIEW_LENGTH = 32;

/** The message as a chat bubble. Only the start of the link is shown, since its payload is not readable. */
export function MessagePreview({ message }: { message: ShareMessage }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <>
      <AppText variant="bodyStrong" role="heading">
        {t('share.preview')}
      </AppText>
      <View style={[styles.bubble, { backgroundColor: colors.surfaceMuted }]}>
        <AppText variant="caption">{message.body}</AppText>
        <AppText variant="caption" color="primary">{`${message.url.slice(0, LINK_PREVIEW_LENGTH)}…`}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { padding: spacing.md, borderRadius: radii.md, borderBottomRightRadius: spacing.xs },
});
