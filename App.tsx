import type { ReactElement } from 'react';

import AccountMonitor from './src/app/account/AccountMonitor';
import PlatformProviders from './src/app/core/PlatformProviders';
import DataProviders from './src/app/data/DataProviders';
import ReminderMonitor from './src/app/reminders/ReminderMonitor';
import StoreMonitor from './src/app/subscription/StoreMonitor';
import SyncProvider from './src/app/sync/SyncProvider';
import ErrorBoundary from './src/components/states/ErrorBoundary';
import AppNavigation from './src/navigation/AppNavigation';
import LockGate from './src/screens/lock/LockGate';
import RecoveryScreen from './src/screens/recovery/RecoveryScreen';
import type { Services } from './src/services/services';
import SystemColorsProvider from './src/styles/SystemColorsProvider';

export default function App({ services }: { services: Services }): ReactElement {
  const boundaryProps = { fallback: RecoveryScreen, onError: services.crashReporter.reportError };

  return (
    <SystemColorsProvider>
      <PlatformProviders services={services}>
        <ErrorBoundary {...boundaryProps}>
          <DataProviders>
            <AccountMonitor />
            <StoreMonitor />
            <ReminderMonitor />
            <SyncProvider>
              <LockGate>
                {/* An error in a screen must not stop sync or open the database a second time. */}
                <ErrorBoundary {...boundaryProps}>
                  <AppNavigation />
                </ErrorBoundary>
              </LockGate>
            </SyncProvider>
          </DataProviders>
        </ErrorBoundary>
      </PlatformProviders>
    </SystemColorsProvider>
  );
}
