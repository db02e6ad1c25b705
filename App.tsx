import type { ReactElement } from 'react';

import type { Services } from './src/services/types';
import { AppProviders } from './src/shell/AppProviders';
import { RenderErrorBoundary } from './src/shell/RenderErrorBoundary';
import { RootNavigator } from './src/shell/RootNavigator';
import { StartupGate } from './src/shell/StartupGate';
import { SystemChrome } from './src/shell/SystemChrome';

type Props = { services: Services };

export function App({ services }: Props): ReactElement {
  return (
    <AppProviders services={services}>
      <StartupGate>
        <SystemChrome />
        <RenderErrorBoundary>{(isRetry) => <RootNavigator shouldOpenInitialUrl={!isRetry} />}</RenderErrorBoundary>
      </StartupGate>
    </AppProviders>
  );
}
