import type { ReactElement } from 'react';

import PlatformProviders from './src/app/core/PlatformProviders';
import DataProviders from './src/app/data/DataProviders';
import ErrorBoundary from './src/components/states/ErrorBoundary';
import AppNavigation from './src/navigation/AppNavigation';
import RecoveryScreen from './src/screens/recovery/RecoveryScreen';
import type { Services } from './src/services/services';

export default function App({ services }: { services: Services }): ReactElement {
  return (
    <PlatformProviders services={services}>
      <ErrorBoundary fallback={RecoveryScreen} onError={services.crashReporter.reportError}>
        <DataProviders>
          <AppNavigation />
        </DataProviders>
      </ErrorBoundary>
    </PlatformProviders>
  );
}
