import type { Page } from '@playwright/test';

import type { Conditions } from '../../../dev/fakes/conditions';
import { enterText, selectTab, setConditions, tapControl } from '../appDriver';
import type { Scene } from '../scene';

function openSettings(page: Page): Promise<void> {
  return selectTab(page, 'Settings');
}

async function openSettingsRow(page: Page, name: RegExp): Promise<void> {
  await openSettings(page);
  await tapControl(page, name);
}

async function checkForUpdates(page: Page, conditions: Partial<Conditions>, expectedText: RegExp): Promise<void> {
  await openSettings(page);
  await page.getByText('The guide is up to date').waitFor();
  await setConditions(page, conditions);
  await tapControl(page, 'Check for updates');
  await page.getByText(expectedText).waitFor();
}

async function searchSources(page: Page, query: string): Promise<void> {
  await openSettingsRow(page, /^Sources and credits/);
  await enterText(page, 'Search sources', query);
}

const UPDATE_CONTROLS_OFFSET = 190;

const updateScenes: Scene[] = [
  { name: 'settings-update-offline', conditions: { isOffline: true }, prepare: openSettings },
  { name: 'settings-update-checking', prepare: (page) => checkForUpdates(page, { hostResponse: 'slow' }, /^Checking/) },
  {
    name: 'settings-update-downloading',
    async prepare(page) {
      await checkForUpdates(page, { hasGuideUpdate: true }, /^Downloading/);
      await page.waitForFunction(() => {
        if (Number(document.querySelector('[aria-valuemax="100"]')?.ariaValueNow) < 40) return false;
        window.setConditions({ hostResponse: 'slow' });
        return true;
      });
    },
  },
  { name: 'settings-update-done', prepare: (page) => checkForUpdates(page, { hasGuideUpdate: true }, /been updated/) },
  {
    name: 'settings-update-failed',
    prepare: (page) => checkForUpdates(page, { hostResponse: 'badHash' }, /^Update failed/),
  },
  {
    name: 'settings-update-metered',
    prepare: (page) => checkForUpdates(page, { hasGuideUpdate: true, isMetered: true }, /mobile data/),
  },
];

export const settingScenes: Scene[] = [
  { name: 'settings', prepare: openSettings },
  { name: 'settings-about', prepare: openSettings, scrollOffset: 5000 },
  { name: 'settings-language', prepare: (page) => openSettingsRow(page, /^Language, English$/) },
  { name: 'settings-appearance', prepare: (page) => openSettingsRow(page, /^Appearance/) },
  ...updateScenes.map((scene) => ({ ...scene, scrollOffset: UPDATE_CONTROLS_OFFSET })),
  { name: 'settings-toast-failed', conditions: { hostResponse: 'refused' } },
  { name: 'settings-toast-metered', conditions: { hasGuideUpdate: true, isMetered: true } },
  { name: 'settings-sources', prepare: (page) => searchSources(page, '') },
  { name: 'settings-sources-search', prepare: (page) => searchSources(page, 'gumusluk') },
  { name: 'settings-sources-empty', prepare: (page) => searchSources(page, 'atlantis') },
  { name: 'settings-privacy', prepare: (page) => openSettingsRow(page, /^Privacy/) },
  { name: 'settings-privacy-hosts', prepare: (page) => openSettingsRow(page, /^Privacy/), scrollOffset: 480 },
];
