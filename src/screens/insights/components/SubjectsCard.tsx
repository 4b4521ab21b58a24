import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import BarRow from '../../../components/insights/BarRow';
import Card from '../../../components/layout/Card';
import Text from '../../../components/Text';
import type { CountedLabel } from '../../../database/labels/labelQueries';
import { formatCount } from '../../../lib/format';

export default function SubjectsCard({ subjects }: { subjects: CountedLabel[] }): ReactElement {
  const navigation = useNavigation();
  const maxCount = Math.max(...subjects.map(({ mistakeCount }) => mistakeCount));

  return (
    <Card>
      <Text role="heading" variant="headline">
        By subject
      </Text>
      <View>
        {subjects.map(({ id, name, color, mistakeCount }) => (
          <BarRow
            key={id}
            label={`${name}, ${formatCount(mistakeCount, 'mistake')}`}
            textWidth="30%"
            fraction={mistakeCount / maxCount}
            color={color}
            value={String(mistakeCount)}
            onPress={() =>
              navigation.navigate('FilteredMistakes', { title: name, filter: { subjectId: id } })
            }
          >
            <Text numberOfLines={2}>{name}</Text>
          </BarRow>
        ))}
      </View>
    </Card>
  );
}
