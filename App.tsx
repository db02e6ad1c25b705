import type { ReactElement } from 'react';

import type { Services } from './src/services/types';
import { AppProviders } from './src/shell/AppProviders';
import { RenderErrorBoundary } from './src/shell/RenderErrorBoundary';
import { RootNavigator } from './src/shell/RootNavigator';
import { StartupGate } from './src/shell/StartupGate';

type Props = { services: Services };

export function App({ services }: Props): ReactElement {
  return (
    <AppProviders services={services}>
      <StartupGate>
        <RenderErrorBoundary>
          <RootNavigator />
        </RenderErrorBoundary>
      </StartupGate>
    </AppProviders>
  );
}
