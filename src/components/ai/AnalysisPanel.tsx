import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnalysis } from '../../app/ai/useAnalysis';
import { useSubscriptionState } from '../../app/subscription/useSubscriptionState';
import type { Mistake } from '../../domain/mistake';
import { spacing } from '../../styles/theme';
import Badge from '../Badge';
import Button from '../controls/Button';
import TextButton from '../controls/TextButton';
import Icon from '../Icon';
import Card from '../layout/Card';
import Row from '../layout/Row';
import Text from '../Text';
import AiFailureNotice from './AiFailureNotice';
import AnalysisContent from './AnalysisContent';
import AnalysisProgress from './AnalysisProgress';

const CONSENT_MESSAGE =
  'By analyzing, you agree to send the text, answers, subject and error type to an AI service. The photo is never sent.';
const MISSING_TEXT_MESSAGE =
  'The AI reads text, never your photo. Edit this mistake and type the problem to analyze it.';

type AnalysisPanelProps = {
  mistake: Mistake;
  /** Renders nothing when the user has neither an analysis nor an active subscription. */
  hidesUpsell?: boolean;
};

export default function AnalysisPanel({
  mistake,
  hidesUpsell = false,
}: AnalysisPanelProps): ReactElement | null {
  const isSubscribed = useSubscriptionState() === 'active';
  const { analysis, start, isPending, failure } = useAnalysis(mistake);
  if (analysis === undefined || (hidesUpsell && !isSubscribed && !analysis)) return null;

  const hasText = mistake.problemText.trim() !== '';
  const canStart = hasText && !isPending;

  return (
    <Card>
      <Row style={styles.header}>
        <Icon icon={Sparkles} color="accent" />
        <Text role="heading" variant="headline" style={styles.title}>
          Analysis
        </Text>
        {!analysis && !isSubscribed && <Badge label="Plus" tone="accent" />}
        {analysis && canStart && (
          <TextButton
            label="Analyze again"
            variant="control"
            onPress={start}
            style={styles.action}
          />
        )}
      </Row>
      {isPending && <AnalysisProgress />}
      {canStart && failure && <AiFailureNotice failure={failure} kind="analysis" onRetry={start} />}
      {canStart && !failure && !analysis && (
        <>
          <Text>Find out why it went wrong, with a worked solution and what to practice next.</Text>
          <Button label="Analyze with AI" variant="secondary" icon={Sparkles} onPress={start} />
        </>
      )}
      {analysis ? (
        <AnalysisContent analysis={analysis} />
      ) : (
        <Text variant="caption" color="secondaryLabel">
          {hasText ? CONSENT_MESSAGE : MISSING_TEXT_MESSAGE}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap' },
  title: { flexGrow: 1 },
  // The touch target overlaps the card's padding instead of making the header taller.
  action: { marginVertical: -spacing.md },
});
