import { act, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '../../App';
import { applyConditions } from '../../dev/fakes/applyConditions';
import { type Conditions, createConditionsStore } from '../../dev/fakes/conditions';
import { createFakeHosts } from '../../dev/fakes/createFakeHosts';
import { createFakeLocationSource } from '../../dev/fakes/fakeLocationSource';
import { createMemoryGuideFileStore } from '../../dev/fakes/memoryGuideFileStore';
import type { Guide } from '../../src/lib/guide/schema';
import type { Plan } from '../../src/lib/plan/schema';
import { encodeRecord } from '../../src/lib/storage/recordFormat';
import type { InlinePickerProps } from '../../src/services/dateTimeInput';
import type { Services } from '../../src/services/types';
import { fixtureGuide } from './fixtureGuide';
import { createMemoryStorage } from './memoryStorage';

export type LaunchOptions = {
  guide?: Guide;
  plans?: Plan[];
  storedItems?: Record<string, string>;
  conditions?: Partial<Conditions>;
  services?: Partial<Services>;
};

function TextPicker({ label, value, onChange }: InlinePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

const subscribeToNothing = () => () => {};

/** Renders the whole app on fakes, on 1 July 2027 unless `conditions.fixedTime` is set, and waits for Home. */
export async function launchApp({
  guide = fixtureGuide,
  plans = [],
  storedItems = {},
  ...options
}: LaunchOptions = {}) {
  const conditions = createConditionsStore({ fixedTime: '2027-07-01T09:00:00Z', ...options.conditions });
  const items = new Map(Object.entries(storedItems));
  for (const plan of plans) items.set(`plan:${plan.id}`, encodeRecord(plan));
  const bundledGuide = {
    guide,
    version: 1,
    publishedAt: '2027-01-11T00:00:00Z',
    pictureAssets: { hero: { cover: 1, thumbnail: 2 } },
    heroPictureKey: 'hero',
  };
  const services: Services = {
    bundledGuide,
    ...applyConditions(
      {
        storage: createMemoryStorage(items),
        clock: { getTime: () => new Date(), subscribe: subscribeToNothing },
        network: { isOffline: () => false, isMetered: () => false, subscribe: subscribeToNothing },
      },
      conditions,
    ),
    ...createFakeHosts(conditions, bundledGuide),
    urlOpener: { openUrl: jest.fn(async () => {}) },
    shareSheet: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    dateTimeInput: { presentation: 'inline', Picker: TextPicker },
    systemTheme: { setAppearance: jest.fn(), setNavigationBarScheme: jest.fn() },
    location: createFakeLocationSource(conditions),
    guideFileStore: createMemoryGuideFileStore(conditions),
    ...options.services,
  };

  async function mountApp() {
    render(<App services={services} />);
    await screen.findAllByRole('tab', { includeHiddenElements: true });
    await act(async () => {});
  }

  await mountApp();
  return {
    services,
    storedItems: items,
    setConditions: (changes: Partial<Conditions>) => act(async () => conditions.setState(changes)),
    /** Discards everything in memory, as a process kill does, and launches on the same storage. */
    async restart() {
      screen.unmount();
      await mountApp();
    },
    getStoredPlans: (): Plan[] =>
      [...items].filter(([key]) => key.startsWith('plan:')).map(([, text]) => JSON.parse(text).data),
  };
}
