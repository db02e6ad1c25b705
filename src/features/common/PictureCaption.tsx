import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import type { PhotoRef } from '../../lib/guide/schema';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';

/** Labels an illustration as such, or credits a photograph, in the lower right corner of a header picture. */
export function PictureCaption({ photo: { kind, author, license } }: { photo: PhotoRef }): ReactElement | null {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const credit = author && license ? t('common.photoCredit', { author, license }) : undefined;
  const caption = kind === 'illustration' ? t('common.illustration') : credit;
  if (caption === undefined) return null;
  return (
    <View style={[styles.caption, { backgroundColor: colors.scrim }]}>
      <AppText variant="label" color="onScrim">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xxl,
    maxWidth: '85%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
