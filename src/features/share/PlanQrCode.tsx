import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { lightColors } from '../../theme/palettes';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';

const MAX_SIZE = 300;
/** At least the 4 modules that scanners need around the code of a plan link. */
const QUIET_ZONE = 24;

/** The code of a `url` that passes `fitsQrCode`. It is dark on white in both themes, as scanners expect. */
export function PlanQrCode({ url }: { url: string }): ReactElement {
  const { t } = useLocalization();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={t('share.qrCode')} style={styles.frame}>
        <QRCode
          value={url}
          ecl="L"
          size={Math.min(MAX_SIZE, width - 2 * spacing.lg)}
          quietZone={QUIET_ZONE}
          color={lightColors.text}
          backgroundColor={lightColors.surface}
        />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t('share.qrHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  frame: { borderWidth: 1, borderColor: lightColors.border, borderRadius: radii.md, overflow: 'hidden' },
  hint: { maxWidth: '100%', textAlign: 'center' },
});
