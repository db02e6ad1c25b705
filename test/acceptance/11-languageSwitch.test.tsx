import { screen } from '@testing-library/react-native';

import { pressControl, selectTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';

async function selectChinese() {
  await selectTab('Settings');
  await pressControl(/^Language/);
  await pressControl('简体中文', 'radio');
}

test('selecting Simplified Chinese changes the labels at once', async () => {
  await launchApp();
  await selectChinese();
  expect(screen.getByRole('tab', { name: '设置' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '检查更新' })).toBeOnTheScreen();
});

test('a place that lacks Chinese text shows English', async () => {
  await launchApp();
  await selectChinese();
  await selectTab('探索');
  await pressControl(/^海滩/);
  await pressControl(/^Bitez Beach/);
  expect(await screen.findByRole('heading', { name: 'Bitez Beach' })).toBeOnTheScreen();
  expect(screen.getByText('Description of bitez-beach.')).toBeOnTheScreen();
});
