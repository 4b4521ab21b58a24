import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import Button from '../controls/Button';
import LoadingState from './LoadingState';
import StatusMessage from './StatusMessage';

type QueryContentProps<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch(): unknown };
  children(data: Data): ReactNode;
};

/** Renders a screen's loading state, its error state, or `children` with the data. */
export default function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;

  return (
    <StatusMessage
      mood="error"
      title="This didn’t load"
      message="Something went wrong. Your notebook is safe."
    >
      <Button label="Try again" variant="secondary" onPress={query.refetch} />
    </StatusMessage>
  );
}
