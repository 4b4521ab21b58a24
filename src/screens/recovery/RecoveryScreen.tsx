import type { ReactElement } from 'react';

import { DatabaseOpenError } from '../../app/data/DatabaseOpenError';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import ScreenFooter from '../../components/layout/ScreenFooter';
import type { ErrorFallbackProps } from '../../components/states/ErrorBoundary';
import StatusMessage from '../../components/states/StatusMessage';
import { UnsupportedSchemaVersionError } from '../../database/applyMigrations';

export default function RecoveryScreen({ error, onRetry }: ErrorFallbackProps): ReactElement {
  return (
    <Screen>
      <StatusMessage mood="error" {...describeError(error)} />
      <ScreenFooter>
        <Button label="Try again" onPress={onRetry} />
      </ScreenFooter>
    </Screen>
  );
}

function describeError(error: Error): { title: string; message: string } {
  if (error.cause instanceof UnsupportedSchemaVersionError) {
    return {
      title: 'Update Errata',
      message: 'This notebook was saved by a newer version of Errata. Update the app to open it.',
    };
  }
  if (error instanceof DatabaseOpenError) {
    return {
      title: 'Your notebook didn’t open',
      message:
        'Nothing has been erased. Free up some storage or restart your phone, then try again. Don’t delete the app: your notebook is inside it.',
    };
  }
  return { title: 'Something went wrong', message: 'Your notebook is safe.' };
}
