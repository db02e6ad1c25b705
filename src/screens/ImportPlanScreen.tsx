import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImportField } from '../features/share/ImportField';
import { ImportSteps } from '../features/share/ImportSteps';
import { useImportForm } from '../features/share/useImportForm';
import { useLocalization } from '../i18n/LocalizationProvider';
import { ActionButton } from '../ui/ActionButton';
import { bottomBarStyles } from '../ui/BottomBar';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function ImportPlanScreen(): ReactElement {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const form = useImportForm();
  const footer = (
    <>
      <ActionButton
        variant="tonal"
        icon="content-paste"
        label={t('planImport.paste')}
        onPress={form.pasteText}
        style={bottomBarStyles.secondaryButton}
      />
      <ActionButton label={t('planImport.preview')} onPress={form.submitText} style={bottomBarStyles.primaryButton} />
    </>
  );
  // The offset lets the keyboard cover the bottom bar's home indicator padding.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <ScreenLayout hasBackButton title={t('planImport.title')} footer={footer}>
        <ScreenScrollView>
          <ImportField form={form} />
          <ImportSteps />
        </ScreenScrollView>
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
