import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChangeWarning } from '../features/common/ChangeWarning';
import { AboutCard } from '../features/settings/AboutCard';
import { GuideCard } from '../features/settings/GuideCard';
import { PreferencesCard } from '../features/settings/PreferencesCard';
import { useLocalization } from '../i18n/LocalizationProvider';
import { spacing } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { NoticeBanner } from '../ui/NoticeBanner';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SectionHeading } from '../ui/SectionHeading';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalization();
  const appVersion = Constants.expoConfig?.version;
  return (
    <ScreenLayout title={t('tabs.settings')}>
      <ScreenScrollView>
        <PreferencesCard />
        <SectionHeading title={t('settings.guide')} />
        <GuideCard />
        <ChangeWarning />
        <SectionHeading title={t('settings.about')} />
        <AboutCard />
        <NoticeBanner tone="info" icon="smartphone" message={t('settings.noBackup')} />
        {appVersion !== undefined && (
          <AppText variant="caption" color="textSecondary" style={styles.appVersion}>
            {t('settings.appVersion', { version: appVersion })}
          </AppText>
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  appVersion: { marginTop: spacing.sm, textAlign: 'center' },
});
