import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';
import { useAnnouncement } from './useAnnouncement';

export default function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <Row accessible role="alert">
      <Icon icon={CircleAlert} size={18} color="negative" />
      <Text variant="control" color="negative" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flexShrink: 1 } });
