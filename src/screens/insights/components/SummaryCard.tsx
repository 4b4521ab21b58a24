import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '../../../app/core/todayContext';
import AiFailureNotice from '../../../components/ai/AiFailureNotice';
import Button from '../../../components/controls/Button';
import FormulaText from '../../../components/formula/FormulaText';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import Text from '../../../components/Text';
import type { Insights } from '../../../database/insights/insights';
import { toLocalDate } from '../../../domain/dates';
import { formatDate } from '../../../lib/format';
import { useSummaryRequest } from '../hooks/useSummaryRequest';

export default function SummaryCard({ insights }: { insights: Insights }): ReactElement {
  const today = useToday();
  const { start, isPending, failure } = useSummaryRequest(insights);
  const { summary, weakestPoints, weakestTags } = insights;
  const hasWeakPoints = weakestPoints.length > 0 || weakestTags.length > 0;

  return (
    <Card>
      <Row style={styles.header}>
        <Text role="heading" variant="headline">
          What to study first
        </Text>
        {summary && (
          <Text variant="caption" color="secondaryLabel">
            Generated {formatDate(toLocalDate(summary.generatedAt), today)}
          </Text>
        )}
      </Row>
      {summary && <FormulaText>{summary.text}</FormulaText>}
      {failure && hasWeakPoints && (
        <AiFailureNotice failure={failure} kind="summary" onRetry={start} />
      )}
      <Button
        variant="secondary"
        icon={Sparkles}
        label={isPending ? 'Writing your summary…' : 'Generate summary'}
        isLoading={isPending}
        isDisabled={!hasWeakPoints}
        onPress={start}
      />
      <Text variant="caption" color="secondaryLabel">
        {hasWeakPoints
          ? 'Sends the names, counts and scores of your weakest topics and tags to an AI service.'
          : 'Analyze or tag a mistake first, so there is something to summarize.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ header: { flexWrap: 'wrap', justifyContent: 'space-between' } });
