import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Badge from '../../../components/Badge';
import FormulaText from '../../../components/formula/FormulaText';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import AnswerComparison from '../../../components/mistake/AnswerComparison';
import DueBadge from '../../../components/mistake/DueBadge';
import SubjectLine from '../../../components/mistake/SubjectLine';
import StoredPhoto from '../../../components/photo/StoredPhoto';
import { ERROR_TYPE_NAMES, type Mistake } from '../../../domain/mistake';

export default function ProblemCard({ mistake }: { mistake: Mistake }): ReactElement {
  return (
    <Card>
      <Row style={styles.wrapping}>
        <SubjectLine subject={mistake.subject} detail={ERROR_TYPE_NAMES[mistake.errorType]} />
        <DueBadge schedule={mistake.schedule} />
      </Row>
      {mistake.problemText !== '' && (
        <FormulaText variant="problem">{mistake.problemText}</FormulaText>
      )}
      {mistake.image && <StoredPhoto image={mistake.image} label="Photo of the problem" />}
      <AnswerComparison mistake={mistake} />
      {mistake.tags.length > 0 && (
        <Row style={styles.wrapping}>
          {mistake.tags.map((tag) => (
            <Badge key={tag.id} label={tag.name} dotColor={tag.color} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ wrapping: { flexWrap: 'wrap' } });
