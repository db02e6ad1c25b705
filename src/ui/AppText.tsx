import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeProvider';
import { type TextVariant, textVariants } from '../theme/tokens';

/** Large headings scale less than body text, as the system's own do, so that one word still fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.2, section: 1.5, headline: 1.75 };
const DEFAULT_MAX_FONT_SCALE = 2;

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...textProps}
      style={[textVariants[variant], { color: colors[color] }, style]}
    />
  );
}
