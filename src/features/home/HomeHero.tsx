import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useServices } from '../../services/ServicesContext';
import { applyOpacity, darkColors } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { contentColumn, radii, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { TouchTarget } from '../../ui/TouchTarget';
import { GuidePicture } from '../common/GuidePicture';
import { LanguageSheet } from '../common/LanguageSheet';
import { SEARCH_OVERLAP } from './SearchEntry';

const WORDMARK = 'MELTEM';

const getShade = (opacity: number): string => applyOpacity(darkColors.background, opacity);

/** The picture with the app's name, the title and the language button. Shades keep the status bar and the title readable. */
export function HomeHero(): ReactElement {
  const { t } = useLocalization();
  const { heroPictureKey } = useServices().bundledGuide;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const photos = useMemo(() => [{ key: heroPictureKey }], [heroPictureKey]);
  return (
    <View style={{ minHeight: Math.round(Math.min(width * 0.76, height * 0.38)) }}>
      <GuidePicture photos={photos} size="cover" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[getShade(0.7), getShade(0)]} style={[styles.topShade, { height: insets.top * 2 }]} />
      <View style={[styles.column, styles.topRow, { paddingTop: insets.top + spacing.xs }]}>
        <LanguageButton />
      </View>
      <LinearGradient colors={[getShade(0), getShade(0.55), getShade(0.7)]} locations={[0, 0.3, 1]}>
        <View style={[styles.column, styles.titleBlock]}>
          <AppText variant="captionStrong" color="onScrim" maxFontSizeMultiplier={1.2} style={styles.wordmark}>
            {WORDMARK}
          </AppText>
          <AppText variant="title" color="onScrim" role="heading">
            {t('home.title')}
          </AppText>
        </View>
      </LinearGradient>
    </View>
  );
}

function LanguageButton(): ReactElement {
  const { colors } = useTheme();
  const { t, language } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TouchTarget aria-label={t('common.language')} onPress={() => setIsSheetOpen(true)} style={styles.languageTarget}>
        <View style={[styles.languagePill, { backgroundColor: colors.scrim }]}>
          <Icon name="language" size={18} color="onScrim" />
          <AppText variant="captionStrong" color="onScrim">
            {LANGUAGE_NAMES[language]}
          </AppText>
        </View>
      </TouchTarget>
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  topShade: { position: 'absolute', top: 0, left: 0, right: 0 },
  column: { ...contentColumn, paddingHorizontal: spacing.lg },
  topRow: { flexGrow: 1, alignItems: 'flex-end' },
  titleBlock: { paddingTop: spacing.xxl, paddingBottom: SEARCH_OVERLAP + spacing.md },
  wordmark: { letterSpacing: 1.6 },
  languageTarget: { justifyContent: 'center' },
  languagePill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
