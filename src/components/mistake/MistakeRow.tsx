import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MistakeSummary } from '../../domain/mistake';
import { spacing } from '../../styles/theme';
import { useIsLargeText } from '../../styles/useIsLargeText';
import Touchable, { type TouchableProps } from '../controls/Touchable';
import Card from '../layout/Card';
import Row from '../layout/Row';
import Text from '../Text';
import DueBadge from './DueBadge';
import SubjectLine from './SubjectLine';
import Thumbnail from './Thumbnail';

type MistakeRowProps = TouchableProps & { mistake: MistakeSummary; hidesPhoto?: boolean };

/** Opens Mistake Detail when pressed. */
function MistakeRow({ mistake, hidesPhoto = false, ...props }: MistakeRowProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      onPress={() => navigation.navigate('MistakeDetail', { mistakeId: mistake.id })}
      {...props}
    >
      <Card style={styles.card}>
        <Thumbnail image={mistake.image} isHidden={hidesPhoto} />
        <View style={styles.details}>
          <Text variant="bodyStrong" numberOfLines={isLargeText ? 3 : 1}>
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
