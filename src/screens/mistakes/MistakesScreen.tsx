import { useNavigation } from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { useHasMistakes } from '../../app/notebook/useHasMistakes';
import CaptureButton from '../../components/capture/CaptureButton';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import ScreenBody from '../../components/layout/ScreenBody';
import TabHeader from '../../components/layout/TabHeader';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import ExportButton from './components/ExportButton';
import MistakeBrowser from './components/MistakeBrowser';

export default function MistakesScreen(): ReactElement {
  const navigation = useNavigation();
  const hasMistakesQuery = useHasMistakes();

  return (
    <Screen>
      <TabHeader title="Mistakes">
        {hasMistakesQuery.data && (
          <>
            <IconButton
              icon={Tags}
              label="Subjects & tags"
              onPress={() => navigation.navigate('Labels')}
            />
            <ExportButton />
          </>
        )}
      </TabHeader>
      <QueryContent query={hasMistakesQuery}>
        {(isPopulated) =>
          isPopulated ? (
            <MistakeBrowser />
          ) : (
            <ScreenBody hasFloatingButton>
              <EmptyState
                message="No mistakes yet — tap + to capture one."
                hint="Snap a wrong answer. It comes back just before you would forget it."
              />
            </ScreenBody>
          )
        }
      </QueryContent>
      <CaptureButton />
    </Screen>
  );
}
