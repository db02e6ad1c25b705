import { fontFamilies } from './tokens';

export const fontFiles: Record<string, number> = {
  [fontFamilies.regular]: require('@tamagui/font-inter/otf/Inter-Regular.otf'),
  [fontFamilies.italic]: require('@tamagui/font-inter/otf/Inter-Italic.otf'),
  [fontFamilies.semiBold]: require('@tamagui/font-inter/otf/Inter-SemiBold.otf'),
  [fontFamilies.bold]: require('@tamagui/font-inter/otf/Inter-Bold.otf'),
  [fontFamilies.extraBold]: require('@tamagui/font-inter/otf/Inter-ExtraBold.otf'),
};
