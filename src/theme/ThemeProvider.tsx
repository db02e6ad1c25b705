import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '../lib/settings/schema';
import { type Colors, darkColors, darkHues, type Hues, lightColors, lightHues } from './palettes';

export type Theme = { scheme: 'light' | 'dark'; colors: Colors; hues: Hues };

const lightTheme: Theme = { scheme: 'light', colors: lightColors, hues: lightHues };
const darkTheme: Theme = { scheme: 'dark', colors: darkColors, hues: darkHues };

const ThemeContext = createContext(lightTheme);

type Props = PropsWithChildren<{ appearance: Appearance }>;

export function ThemeProvider({ appearance, children }: Props): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
