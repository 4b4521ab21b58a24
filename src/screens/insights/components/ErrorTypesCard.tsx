import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ColorDot from '../../../components/ColorDot';
import Touchable from '../../../components/controls/Touchable';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import Text from '../../../components/Text';
import type { ErrorTypeCount } from '../../../database/insights/insights';
import { ERROR_TYPE_NAMES, type ErrorType } from '../../../domain/mistake';
import { formatCount } from '../../../lib/format';
import { chartColors, sizes, spacing } from '../../../styles/theme';
import DonutChart from './DonutChart';

const ERROR_TYPE_COLORS: Record<ErrorType, string> = {
  concept: chartColors.purple,
  calculation: chartColors.blue,
  careless: chartColors.warning,
  misread: chartColors.teal,
  other: chartColors.gray,
};

export default function ErrorTypesCard({ counts }: { counts: ErrorTypeCount[] }): ReactElement {
  const navigation = useNavigation();
  const segments = counts.map(({ errorType, mistakeCount }) => ({
    errorType,
    name: ERROR_TYPE_NAMES[errorType],
    color: ERROR_TYPE_COLORS[errorType],
    value: mistakeCount,
  }));

  return (
    <Card>
      <Text role="heading" variant="headline">
        Why it went wrong
      </Text>
      <Row gap="lg" style={styles.chart}>
        <DonutChart segments={segments} />
        <View style={styles.legend}>
          {segments.map(({ errorType, name, color, value }) => (
            <Touchable
              key={errorType}
              aria-label={`${name}, ${formatCount(value, 'mistake')}`}
              onPress={() =>
                navigation.navigate('FilteredMistakes', { title: name, filter: { errorType } })
              }
              style={styles.legendRow}
            >
              <ColorDot color={color} />
              <Text style={styles.name}>{name}</Text>
              <Text variant="control">{value}</Text>
            </Touchable>
          ))}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexWrap: 'wrap', justifyContent: 'center' },
  legend: { flexGrow: 1 },
  legendRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
  name: { flexGrow: 1 },
});
