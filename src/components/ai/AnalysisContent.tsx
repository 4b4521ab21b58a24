import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Analysis } from '../../domain/analysis';
import { convertFormulasToPlainText } from '../../domain/tex/formulaPlainText';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/theme';
import Badge from '../Badge';
import FormulaText from '../formula/FormulaText';
import Row from '../layout/Row';
import Notice from '../states/Notice';
import Text from '../Text';

export default function AnalysisContent({ analysis }: { analysis: Analysis }): ReactElement {
  const styles = useStyles();

  return (
    <>
      <FormulaText>{analysis.cause}</FormulaText>
      <View style={styles.steps}>
        {analysis.solutionSteps.map((step, index) => (
          <Row key={index} style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="badge" color="accent">
                {index + 1}
              </Text>
            </View>
            <FormulaText style={styles.stepText}>{step}</FormulaText>
          </Row>
        ))}
      </View>
      <Row style={styles.knowledgePoints}>
        {analysis.knowledgePoints.map((name) => (
          <Badge key={name} label={convertFormulasToPlainText(name)} tone="accent" />
        ))}
      </Row>
      <Notice icon={Lightbulb} tone="warning" message={analysis.suggestion} />
      <Text variant="caption" color="secondaryLabel">
        Written by {analysis.model} from your text and answers, never the photo. AI can be wrong.
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { gap: spacing.sm },
  step: { alignItems: 'flex-start' },
  stepNumber: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accentContainer,
  },
  stepText: { flex: 1 },
  knowledgePoints: { flexWrap: 'wrap' },
}));
