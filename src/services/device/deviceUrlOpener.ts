import { Linking } from 'react-native';

import type { UrlOpener } from '../types';

export const deviceUrlOpener: UrlOpener = {
  // canOpenURL is not asked first: it needs every scheme declared in the native manifests.
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
};
