import { Linking } from 'react-native';

import { deviceUrlOpener } from '../../src/services/device/deviceUrlOpener';

test('a URL is opened without canOpenURL, which fails for an undeclared scheme', async () => {
  await deviceUrlOpener.openUrl('geo:0,0?q=37.03,27.43');

  expect(Linking.openURL).toHaveBeenCalledWith('geo:0,0?q=37.03,27.43');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('openUrl rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

  await expect(deviceUrlOpener.openUrl('yandexmaps://maps.yandex.ru/')).rejects.toThrow('No activity found');
});
