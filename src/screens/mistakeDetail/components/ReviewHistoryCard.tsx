import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../../app/core/todayContext';
import { useDatabaseQuery } from '../../../app/data/useDatabaseQuery';
import Badge from '../../../components/Badge';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import { REVIEW_EVENT_APPEARANCE } from '../../../components/mistake/reviewEventAppearance';
import Text from '../../../components/Text';
import { listReviewLogs } from '../../../database/reviews/reviewHistory';
import { toLocalDate } from '../../../domain/dates';
import type { Mistake } from '../../../domain/mistake';
import { formatCount, formatDate } from '../../../lib/format';

export default function ReviewHistoryCard({
  mistake: { id, createdAt, schedule },
}: {
  mistake: Mistake;
}): ReactElement {
  const today = useToday();
  const { data: logs = [] } = useDatabaseQuery(['reviewLogs', id], (reader) =>
    listReviewLogs(reader, id),
  );
  const duePrefix = schedule.dueAt < today ? 'due since' : 'next on';
  const nextReview = schedule.isMarkedMastered
    ? 'out of the queue'
    : `${duePrefix} ${formatDate(schedule.dueAt, today)}`;

  return (
    <Card>
      <View>
        <Text role="heading" variant="headline">
          Review history
        </Text>
        <Text variant="caption" color="secondaryLabel">
          {formatCount(schedule.repetitions, 'review')} · {nextReview}
        </Text>
      </View>
      {[...logs].reverse().map((log) => (
        <Row key={log.id} accessible style={styles.entry}>
          <Text style={styles.date}>{formatDate(log.reviewedOn, today)}</Text>
          {log.type !== 'markMastered' && (
            <Text variant="caption" color="secondaryLabel">
              {log.intervalAfter}-day interval
            </Text>
          )}
          <Badge {...REVIEW_EVENT_APPEARANCE[log.type]} />
        </Row>
      ))}
      <Row accessible style={styles.entry}>
        <Text style={styles.date}>{formatDate(toLocalDate(createdAt), today)}</Text>
        <Badge label="Added" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ entry: { flexWrap: 'wrap' }, date: { flexGrow: 1 } });
