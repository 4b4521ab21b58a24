import List from 'lucide-react-native/icons/list';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDatabaseQuery } from '../../app/data/useDatabaseQuery';
import { useLabels } from '../../app/notebook/useLabels';
import ChipRow from '../../components/controls/ChipRow';
import ChoiceChips, { NO_FILTER_CHOICE } from '../../components/controls/ChoiceChips';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import ScreenBody from '../../components/layout/ScreenBody';
import ScreenHeader from '../../components/layout/ScreenHeader';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import { getKnowledgeGraph } from '../../database/insights/knowledgeGraph';
import type { KnowledgeGraph } from '../../domain/weakness';
import { spacing } from '../../styles/theme';
import GraphView from './components/GraphView';
import KnowledgePointList from './components/KnowledgePointList';

export default function KnowledgeGraphScreen(): ReactElement {
  const subjects = useLabels('subject');
  const [selectedSubjectId, setSelectedSubjectId] = useState<string>();
  const [isListVisible, setIsListVisible] = useState(false);
  // Sync can delete the selected subject.
  const subjectId = subjects.find(({ id }) => id === selectedSubjectId)?.id;
  const query = useDatabaseQuery(['knowledgeGraph', subjectId], (reader) =>
    getKnowledgeGraph(reader, subjectId),
  );
  const hasControls = subjectId !== undefined || query.data?.totalPointCount !== 0;

  function renderGraph(graph: KnowledgeGraph): ReactElement {
    if (graph.points.length === 0) {
      return (
        <ScreenBody>
          <EmptyState
            message={
              subjectId
                ? 'No topics in this subject yet'
                : 'Analyze at least one mistake to build your graph.'
            }
            hint="Open a mistake and tap “Analyze with AI”. Its topics will appear here."
          />
        </ScreenBody>
      );
    }
    return isListVisible ? (
      <KnowledgePointList subjectId={subjectId} />
    ) : (
      <GraphView graph={graph} subjectId={subjectId} />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Knowledge graph"
        trailing={
          hasControls && (
            <IconButton
              icon={isListVisible ? Waypoints : List}
              label={isListVisible ? 'Show as graph' : 'Show as list'}
              onPress={() => setIsListVisible(!isListVisible)}
            />
          )
        }
      />
      {hasControls && subjects.length > 1 && (
        <View style={styles.subjects}>
          <ChipRow>
            <ChoiceChips<string | undefined>
              choices={[NO_FILTER_CHOICE, ...subjects]}
              selectedId={subjectId}
              onSelect={setSelectedSubjectId}
            />
          </ChipRow>
        </View>
      )}
      <QueryContent key={subjectId} query={query}>
        {renderGraph}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ subjects: { paddingHorizontal: spacing.lg } });
