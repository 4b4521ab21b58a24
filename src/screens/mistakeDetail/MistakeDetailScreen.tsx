import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useDeleteMistake } from '../../app/notebook/useDeleteMistake';
import { useMistake } from '../../app/notebook/useMistake';
import AnalysisPanel from '../../components/ai/AnalysisPanel';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import ScreenBody from '../../components/layout/ScreenBody';
import ScreenFooter from '../../components/layout/ScreenFooter';
import ScreenHeader from '../../components/layout/ScreenHeader';
import NotesCard from '../../components/mistake/NotesCard';
import QueryContent from '../../components/states/QueryContent';
import StatusMessage from '../../components/states/StatusMessage';
import type { ScreenProps } from '../../navigation/routes';
import MasteryButton from './components/MasteryButton';
import ProblemCard from './components/ProblemCard';
import ReviewHistoryCard from './components/ReviewHistoryCard';

export default function MistakeDetailScreen({
  navigation,
  route,
}: ScreenProps<'MistakeDetail'>): ReactElement {
  const { mistakeId } = route.params;
  const mistakeQuery = useMistake(mistakeId);
  const deleteMistake = useDeleteMistake();

  function handleDelete(): void {
    navigation.goBack();
    deleteMistake(mistakeId);
  }

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() => navigation.navigate('EditMistake', { mistakeId })}
      />
      <IconButton icon={Trash} label="Delete" onPress={handleDelete} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader trailing={mistakeQuery.data && actions} />
      <QueryContent query={mistakeQuery}>
        {(mistake) =>
          mistake ? (
            <>
              <ScreenBody>
                <ProblemCard mistake={mistake} />
                <NotesCard notes={mistake.notes} />
                <AnalysisPanel mistake={mistake} />
                <ReviewHistoryCard mistake={mistake} />
              </ScreenBody>
              <ScreenFooter>
                <MasteryButton mistake={mistake} />
              </ScreenFooter>
            </>
          ) : (
            <StatusMessage
              mood="idle"
              title="This mistake was deleted"
              message="It’s no longer in your notebook."
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
