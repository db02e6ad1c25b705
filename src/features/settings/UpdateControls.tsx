import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { UnsupportedSchemaError } from '../../lib/guide/fetchManifest';
import { spacing } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { describeUpdateResult } from './describeUpdateResult';
import { DownloadProgress } from './DownloadProgress';

/** The state of the guide update, with the action that it allows. */
export function UpdateControls(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const isOffline = useIsOffline();
  const { updateStatus, checkForUpdates, acceptDownload, declineDownload } = useAppStore('guide', (state) => state);
  const result = describeUpdateResult(updateStatus, localization);
  const message = result && t(result.messageKey, result.values);
  const isChecking = updateStatus.kind === 'checking';

  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (updateStatus.kind === 'downloading') return <DownloadProgress percent={updateStatus.percent} />;

  return (
    <>
      {isOffline && <NoticeBanner tone="info" icon="wifi-off" message={t('guideUpdate.offline')} />}
      {!isOffline && message !== undefined && <NoticeBanner tone={result?.tone} message={message} />}
      {!isOffline && updateStatus.kind === 'failed' && (
        <AppText variant="caption" color="textSecondary">
          {t(
            updateStatus.error instanceof UnsupportedSchemaError
              ? 'guideUpdate.appOutdatedHint'
              : 'guideUpdate.failedHint',
          )}
        </AppText>
      )}
      {!isOffline && updateStatus.kind === 'awaitingConsent' ? (
        <View style={styles.choices}>
          <ActionButton
            variant="tonal"
            label={t('guideUpdate.notNow')}
            onPress={declineDownload}
            style={styles.choice}
          />
          <ActionButton
            icon="download"
            label={t('guideUpdate.download')}
            onPress={acceptDownload}
            style={styles.choice}
          />
        </View>
      ) : (
        <ActionButton
          variant="tonal"
          icon="refresh"
          label={t(isChecking ? 'guideUpdate.checking' : 'guideUpdate.check')}
          isBusy={isChecking}
          isDisabled={isOffline}
          onPress={checkForUpdates}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1 },
});
