import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, type TextVariant, textVariants } from '../theme/tokens';

type Props = TextInputProps & { label: string; variant?: TextVariant; ref?: Ref<TextInput> };

/** A themed text input without a frame. */
export function AppTextInput({ label, variant = 'body', style, ...inputProps }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  // lineHeight is left out because it shifts a single-line input's text off centre on iOS.
  const { fontFamily, fontSize } = textVariants[variant];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, paddingHorizontal: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
