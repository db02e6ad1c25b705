import '../support/deviceModuleMocks';

import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';

import { deviceSystemTheme } from '../../src/services/device/deviceSystemTheme';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the appearance "%s" sets the colour scheme "%s"', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  deviceSystemTheme.setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('a dark screen gets light navigation buttons, on Android only', () => {
  deviceSystemTheme.setNavigationBarScheme('dark');
  expect(jest.mocked(NavigationBar.setStyle).mock.calls).toEqual(Platform.OS === 'android' ? [['light']] : []);
});
