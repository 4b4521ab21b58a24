import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MistakeSummary } from '../../domain/mistake';
import { spacing } from '../../styles/theme';
import Touchable, { type TouchableProps } from '../controls/Touchable';
import Card from '../layout/Card';
import Row from '../layout/Row';
import Text from '../Text';
import DueBadge from './DueBadge';
import SubjectLine from './SubjectLine';
import Thumbnail from './Thumbnail';

type MistakeRowProps = TouchableProps & { mistake: MistakeSummary };

/** Opens Mistake Detail when pressed. */
function MistakeRow({ mistake, ...props }: MistakeRowProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('MistakeDetail', { mistakeId: mistake.id })}
      {...props}
    >
      <Card style={styles.card}>
        <Thumbnail image={mistake.image} />
        <View style={styles.details}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {mistake.title || 'Photo problem'}
          </Text>
          <Row style={styles.status}>
            <SubjectLine subject={mistake.subject} detail={mistake.firstTagName} />
            <DueBadge schedule={mistake.schedule} />
          </Row>
        </View>
      </Card>
    </Touchable>
  );
}

export default memo(MistakeRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  details: { flex: 1, gap: spacing.sm },
  status: { flexWrap: 'wrap' },
});
