import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { MAX_MESSAGE_LENGTH, parsePlanLink } from '../../lib/share/planLink';
import { useRootNavigation } from '../../navigation/useRootNavigation';

type ImportErrorKey = 'planImport.emptyField' | 'planImport.emptyClipboard' | 'sharedPlan.unreadable';

export type ImportForm = {
  text: string;
  errorKey?: ImportErrorKey;
  changeText: (text: string) => void;
  /** Fills the field from the clipboard and, if it holds a readable link, opens the preview. */
  pasteText: () => Promise<void>;
  submitText: () => void;
};

export function useImportForm(): ImportForm {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const [text, setText] = useState('');
  const [errorKey, setErrorKey] = useState<ImportErrorKey>();

  function showError(key: ImportErrorKey): void {
    setErrorKey(key);
    AccessibilityInfo.announceForAccessibility(t(key));
  }

  function changeText(newText: string): void {
    setText(newText);
    setErrorKey(undefined);
  }

  function openPreview(message: string): void {
    Keyboard.dismiss();
    if (parsePlanLink(message)) navigation.navigate('SharedPlan', { text: message });
    else showError('sharedPlan.unreadable');
  }

  async function pasteText(): Promise<void> {
    // A refused paste permission reads as an empty clipboard.
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText.trim() === '') return showError('planImport.emptyClipboard');
    if (clipboardText.length <= MAX_MESSAGE_LENGTH) changeText(clipboardText);
    openPreview(clipboardText);
  }

  function submitText(): void {
    if (text.trim() === '') showError('planImport.emptyField');
    else openPreview(text);
  }

  return { text, errorKey, changeText, pasteText, submitText };
}
