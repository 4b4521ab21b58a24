import { type ReactElement, useMemo, useState } from 'react';

import App from '../App';
import SystemColorsProvider from '../src/styles/SystemColorsProvider';
import type { DevAction, DevEnvironment } from './devEnvironment';
import DevLayout from './panel/DevLayout';
import DevPanel from './panel/DevPanel';

export default function DevApp({
  environment: { services, sections },
}: {
  environment: DevEnvironment;
}): ReactElement {
  const [runningAction, setRunningAction] = useState<DevAction | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const app = useMemo(() => <App services={services} />, [services]);

  async function handleAction(action: DevAction): Promise<void> {
    setRunningAction(action);
    setErrorMessage(null);
    try {
      await action.run(services);
    } catch (error) {
      setErrorMessage(`${action.label} failed: ${String(error)}`);
    }
    setRunningAction(null);
  }

  return (
    <SystemColorsProvider>
      <DevLayout
        panel={
          <DevPanel
            sections={sections}
            isBusy={runningAction !== null}
            errorMessage={errorMessage}
            onAction={handleAction}
          />
        }
      >
        {runningAction?.restartsApp ? null : app}
      </DevLayout>
    </SystemColorsProvider>
  );
}
