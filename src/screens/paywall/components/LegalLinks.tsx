import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import TextButton from '../../../components/controls/TextButton';
import Row from '../../../components/layout/Row';
import Text from '../../../components/Text';
import { spacing } from '../../../styles/theme';

export default function LegalLinks({ note }: { note?: string }): ReactElement {
  const navigation = useNavigation();

  return (
    <Row style={styles.row}>
      {note !== undefined && (
        <Text variant="caption" color="secondaryLabel">
          {note}
        </Text>
      )}
      <Row gap="md">
        <TextButton
          label="Terms"
          variant="caption"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <TextButton
          label="Privacy"
          variant="caption"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'center', rowGap: 0, marginVertical: -spacing.sm },
});
