import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../types';

export const deviceShareSheet: ShareSheet = {
  async shareText(title, text) {
    // Android ignores the `url` field, so a link travels inside `message`.
    await Share.share({ title, message: text }, { subject: title });
  },
  async shareFile({ fileName, content, mimeType, uniformTypeIdentifier }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier });
  },
};
