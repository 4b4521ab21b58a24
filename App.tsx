import type { ReactElement } from 'react';

import AccountMonitor from './src/app/account/AccountMonitor';
import PlatformProviders from './src/app/core/PlatformProviders';
import DataProviders from './src/app/data/DataProviders';
import StoreMonitor from './src/app/subscription/StoreMonitor';
import SyncProvider from './src/app/sync/SyncProvider';
import ErrorBoundary from './src/components/states/ErrorBoundary';
import AppNavigation from './src/navigation/AppNavigation';
import LockGate from './src/screens/lock/LockGate';
import RecoveryScreen from './src/screens/recovery/RecoveryScreen';
import type { Services } from './src/services/services';

export default function App({ services }: { services: Services }): ReactElement {
  return (
    <PlatformProviders services={services}>
      <ErrorBoundary fallback={RecoveryScreen} onError={services.crashReporter.reportError}>
        <DataProviders>
          <AccountMonitor />
          <StoreMonitor />
          <SyncProvider>
            <LockGate>
              <AppNavigation />
            </LockGate>
          </SyncProvider>
        </DataProviders>
      </ErrorBoundary>
    </PlatformProviders>
  );
}
