import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { UnsupportedSchemaError } from '../../lib/guide/fetchManifest';
import type { UpdateStatus } from '../../store/guideStore';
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
  const isChecking = updateStatus.kind === 'checking';

  /** Covers the user's own actions. An automatic check has a toast, which announces itself. */
  function announceResult(status: UpdateStatus): void {
    const newResult = describeUpdateResult(status, localization);
    if (newResult) AccessibilityInfo.announceForAccessibility(t(newResult.messageKey, newResult.values));
  }

  if (updateStatus.kind === 'downloading') return <DownloadProgress percent={updateStatus.percent} />;

  const checkButton = (
    <ActionButton
      variant="tonal"
      icon="refresh"
      label={t(isChecking ? 'guideUpdate.checking' : 'guideUpdate.check')}
      isBusy={isChecking}
      isDisabled={isOffline}
      onPress={() => void checkForUpdates().then(announceResult)}
    />
  );
  const resultBanner = result && <NoticeBanner tone={result.tone} message={t(result.messageKey, result.values)} />;

  if (isOffline) {
    return (
      <>
        {checkButton}
        <NoticeBanner tone="info" icon="wifi-off" message={t('guideUpdate.offline')} />
      </>
    );
  }

  if (updateStatus.kind === 'awaitingConsent') {
    return (
      <>
        {resultBanner}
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
            onPress={() => void acceptDownload().then(announceResult)}
            style={styles.choice}
          />
        </View>
      </>
    );
  }

  // The result is below the button, so that the button stays under the finger during a check.
  return (
    <>
      {checkButton}
      {resultBanner}
      {updateStatus.kind === 'failed' && <FailureHint error={updateStatus.error} />}
    </>
  );
}

function FailureHint({ error }: { error: unknown }): ReactElement {
  const { t } = useLocalization();
  return (
    <AppText variant="caption" color="textSecondary">
      {t(error instanceof UnsupportedSchemaError ? 'guideUpdate.appOutdatedHint' : 'guideUpdate.failedHint')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1 },
});
