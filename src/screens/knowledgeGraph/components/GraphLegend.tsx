import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import ColorDot from '../../../components/ColorDot';
import { WEAKNESS_APPEARANCES } from '../../../components/insights/weaknessAppearance';
import Row from '../../../components/layout/Row';
import Text from '../../../components/Text';
import { spacing } from '../../../styles/theme';

export default function GraphLegend(): ReactElement {
  return (
    <Row gap="md" style={styles.legend}>
      {Object.values(WEAKNESS_APPEARANCES).map(({ name, color }) => (
        <Row key={name} gap="xs">
          <ColorDot color={color} />
          <Text variant="caption" color="secondaryLabel">
            {name}
          </Text>
        </Row>
      ))}
      <Text variant="caption" color="secondaryLabel">
        Size = mistakes
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', justifyContent: 'center', rowGap: 0, padding: spacing.sm },
});
