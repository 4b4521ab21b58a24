import type { ReactElement } from 'react';

import { useHasMistakes } from '../../app/notebook/useHasMistakes';
import Screen from '../../components/layout/Screen';
import ScreenBody from '../../components/layout/ScreenBody';
import ScreenHeader from '../../components/layout/ScreenHeader';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import ExportForm from './components/ExportForm';

export default function ExportScreen(): ReactElement {
  const hasMistakesQuery = useHasMistakes();

  return (
    <Screen>
      <ScreenHeader title="Export" />
      <QueryContent query={hasMistakesQuery}>
        {(isPopulated) =>
          isPopulated ? (
            <ExportForm />
          ) : (
            <ScreenBody>
              <EmptyState
                mood="idle"
                message="There’s nothing to export yet."
                hint="Capture a mistake, then print it as a notebook or a practice sheet."
              />
            </ScreenBody>
          )
        }
      </QueryContent>
    </Screen>
  );
}
