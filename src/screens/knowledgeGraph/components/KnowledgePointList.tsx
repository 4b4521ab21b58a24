import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDatabaseQuery } from '../../../app/data/useDatabaseQuery';
import WeakPointRow from '../../../components/insights/WeakPointRow';
import Card from '../../../components/layout/Card';
import QueryContent from '../../../components/states/QueryContent';
import Text from '../../../components/Text';
import { listKnowledgePoints } from '../../../database/insights/weakPoints';
import { formatCount } from '../../../lib/format';
import { spacing } from '../../../styles/theme';

/** The alternative to the graph. It has every knowledge point, and follows the system text size. */
export default function KnowledgePointList({ subjectId }: { subjectId?: string }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const query = useDatabaseQuery(['subjectKnowledgePoints', subjectId], (reader) =>
    listKnowledgePoints(reader, { subjectId }),
  );

  return (
    <QueryContent query={query}>
      {(points) => (
        <Card style={[styles.card, { marginBottom: Math.max(bottom, spacing.lg) }]}>
          <FlashList
            data={points}
            keyExtractor={({ name }) => name}
            renderItem={({ item }) => (
              <WeakPointRow point={item} filter={{ knowledgePoint: item.name, subjectId }} />
            )}
            ListHeaderComponent={
              <Text role="heading" variant="headline" style={styles.heading}>
                {formatCount(points.length, 'topic')}, weakest first
              </Text>
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
          />
        </Card>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    padding: 0,
    overflow: 'hidden',
  },
  content: { padding: spacing.lg },
  heading: { marginBottom: spacing.sm },
});
