import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { useMistakePages } from '../../app/notebook/useMistakePages';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import ScreenFooter from '../../components/layout/ScreenFooter';
import ScreenHeader from '../../components/layout/ScreenHeader';
import MistakeList from '../../components/mistake/MistakeList';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import type { ScreenProps } from '../../navigation/routes';

export default function FilteredMistakesScreen({
  navigation,
  route,
}: ScreenProps<'FilteredMistakes'>): ReactElement {
  const { title, filter } = route.params;
  const pages = useMistakePages(filter, 'nextReview');

  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryContent query={pages}>
        {({ rows }) => (
          <>
            <MistakeList
              pages={pages}
              ListEmptyComponent={<EmptyState mood="idle" message="No mistakes here" />}
            />
            {rows.length > 0 && (
              <ScreenFooter>
                <Button
                  icon={Target}
                  label="Practice these"
                  onPress={() => navigation.navigate('PracticeSetup', { title, filter })}
                />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
