import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Label } from '../../domain/labels';
import { useIsLargeText } from '../../styles/useIsLargeText';
import ColorDot from '../ColorDot';
import Row from '../layout/Row';
import Text from '../Text';

type SubjectLineProps = { subject: Label; detail?: string | null };

export default function SubjectLine({ subject, detail }: SubjectLineProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Row style={[styles.line, isLargeText && styles.wide]}>
      <ColorDot color={subject.color} />
      <Text variant="caption" color="secondaryLabel" numberOfLines={1} style={styles.text}>
        {detail ? `${subject.name} · ${detail}` : subject.name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, minWidth: 80, gap: 6 },
  wide: { minWidth: '70%' },
  text: { flexShrink: 1 },
});
