import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceShareSheet } from '../../src/services/device/deviceShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const sharedFile = {
  fileName: 'Old-town.gpx',
  content: '<gpx>Gümüşlük</gpx>',
  mimeType: 'application/gpx+xml',
  uniformTypeIdentifier: 'com.topografix.gpx',
};

afterEach(() => {
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockClear();
});

describe('shareText', () => {
  test('the text is sent as `message`, which Android reads, with the title as the subject', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await deviceShareSheet.shareText('Old town', 'Text\nmeltem://plan/WzE');
    expect(share).toHaveBeenCalledWith(
      { title: 'Old town', message: 'Text\nmeltem://plan/WzE' },
      { subject: 'Old town' },
    );
  });

  test('a dismissed sheet is not an error', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    await expect(deviceShareSheet.shareText('Old town', 'Text')).resolves.toBeUndefined();
  });

  test('a native failure rejects', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
    await expect(deviceShareSheet.shareText('Old town', 'Text')).rejects.toThrow('No activity');
  });
});

describe('shareFile', () => {
  test('the cache file is shared with both type identifiers', async () => {
    await deviceShareSheet.shareFile(sharedFile);
    expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'Old-town.gpx').uri, {
      mimeType: 'application/gpx+xml',
      UTI: 'com.topografix.gpx',
    });
  });

  test('a second export replaces the content of the first', async () => {
    await deviceShareSheet.shareFile({ ...sharedFile, content: 'An earlier and longer export of the plan' });
    await deviceShareSheet.shareFile(sharedFile);
    expect(await new File(Paths.cache, 'Old-town.gpx').text()).toBe(sharedFile.content);
  });

  test('a failed write rejects without opening the sheet', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await expect(deviceShareSheet.shareFile(sharedFile)).rejects.toThrow('No space left');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
