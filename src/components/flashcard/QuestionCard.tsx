import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Mistake } from '../../domain/mistake';
import { spacing } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import FormulaText from '../formula/FormulaText';
import Card from '../layout/Card';
import Row from '../layout/Row';
import SubjectLine from '../mistake/SubjectLine';
import QuestionPhoto from './QuestionPhoto';

type QuestionCardProps = { mistake: Mistake; isRevealed: boolean; children: ReactNode };

export default function QuestionCard({
  mistake,
  isRevealed,
  children,
}: QuestionCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Card>
      <Row style={styles.header}>
        <SubjectLine subject={mistake.subject} detail={mistake.tags[0]?.name} />
        <IconButton
          icon={Pencil}
          label="Edit"
          variant="plain"
          onPress={() => navigation.navigate('EditMistake', { mistakeId: mistake.id })}
        />
      </Row>
      {mistake.problemText !== '' && (
        <FormulaText variant="problem">{mistake.problemText}</FormulaText>
      )}
      <QuestionPhoto mistake={mistake} isRevealed={isRevealed} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's touch target extends into the card's padding.
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
