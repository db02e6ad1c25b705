import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import type { Services } from '../src/services/types';
import { DevMenu } from './DevMenu';
import { createConditionsStore } from './fakes/conditions';

const conditions = createConditionsStore();

/** Each module is loaded on its own platform only, because the phone's native modules do not load in a browser. */
async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') return (await import('./createBrowserServices')).createBrowserServices(conditions);
  return (await import('./createPhoneServices')).createPhoneServices(conditions);
}

export function DevApp(): ReactElement | null {
  const [services, setServices] = useState<Services>();

  useEffect(() => {
    void loadServices().then(setServices);
  }, []);

  if (!services) return null;
  return (
    <>
      <App services={services} />
      <DevMenu conditions={conditions} />
    </>
  );
}
