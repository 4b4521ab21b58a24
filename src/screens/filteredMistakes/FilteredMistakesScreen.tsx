import type { ReactElement } from 'react';

import { useMistakePages } from '../../app/notebook/useMistakePages';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import MistakeList from '../../components/mistake/MistakeList';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import type { ScreenProps } from '../../navigation/routes';

export default function FilteredMistakesScreen({
  route,
}: ScreenProps<'FilteredMistakes'>): ReactElement {
  const { title, filter } = route.params;
  const pages = useMistakePages(filter, 'nextReview');

  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryContent query={pages}>
        {() => (
          <MistakeList
            pages={pages}
            ListEmptyComponent={<EmptyState mood="idle" message="No mistakes here" />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
