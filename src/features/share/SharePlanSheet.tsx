import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShowToast } from '../../hooks/useShowToast';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Plan } from '../../lib/plan/schema';
import { hasNote } from '../../lib/share/planLink';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { ModalSheet, SheetSection } from '../../ui/ModalSheet';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { SwitchRow } from '../../ui/SwitchRow';
import { SHARE_ICON } from '../common/shareIcon';
import { MessagePreview } from './MessagePreview';
import { PlanQrCode } from './PlanQrCode';
import { useShareMessage } from './useShareMessage';

type Props = { plan: Plan; onClose: () => void };

/** `plan` has no `findPlanErrors`. The buttons precede the preview, which can be several screens long. */
export function SharePlanSheet({ plan, onClose }: Props): ReactElement {
  const { t } = useLocalization();
  const { shareSheet } = useServices();
  const showToast = useShowToast();
  const [includeNotes, setIncludeNotes] = useState(true);
  const message = useShareMessage(plan, includeNotes);
  const hasNotes = plan.stops.some(hasNote);

  function sendMessage(): void {
    shareSheet
      .shareText(plan.title.trim(), message.text)
      .catch(() => showToast({ messageKey: 'share.sendFailed', isError: true }));
  }

  async function copyLink(): Promise<void> {
    const isCopied = await setStringAsync(message.url).catch(() => false);
    showToast(isCopied ? { messageKey: 'share.linkCopied' } : { messageKey: 'share.copyFailed', isError: true });
  }

  return (
    <ModalSheet title={t('share.title')} onClose={onClose}>
      <SwitchRow
        label={t('share.includeNotes')}
        description={hasNotes ? undefined : t('share.noNotes')}
        isOn={includeNotes}
        onChange={setIncludeNotes}
      />
      <SheetSection>
        {message.areNotesTooLong && <NoticeBanner message={t('share.notesDoNotFit')} />}
        {message.isLongMessage && includeNotes && hasNotes && (
          <NoticeBanner tone="info" message={t('share.longMessage')} />
        )}
        <View style={styles.buttons}>
          <ActionButton icon={SHARE_ICON} label={t('share.send')} onPress={sendMessage} style={styles.button} />
          <ActionButton
            variant="tonal"
            icon="link"
            label={t('share.copyLink')}
            onPress={copyLink}
            style={styles.button}
          />
        </View>
      </SheetSection>
      <SheetSection>
        {message.qrCodeFit === 'fits' ? (
          <PlanQrCode url={message.url} />
        ) : (
          <NoticeBanner
            tone="info"
            icon="qr-code-2"
            message={t(message.qrCodeFit === 'tooLong' ? 'share.qrTooLong' : 'share.qrFitsWithoutNotes')}
          />
        )}
      </SheetSection>
      <SheetSection>
        <MessagePreview message={message} />
      </SheetSection>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
