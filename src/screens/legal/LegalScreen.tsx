import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import ScreenBody from '../../components/layout/ScreenBody';
import ScreenHeader from '../../components/layout/ScreenHeader';
import Text from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/theme';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export default function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.document];

  return (
    <Screen>
      <ScreenHeader title={title} />
      {/* It contains no control, so a keyboard has to focus it in order to scroll. */}
      <ScreenBody tabIndex={0}>
        {sections.map(({ heading, text }) => (
          <Card key={heading} style={styles.section}>
            <Text role="heading" variant="headline">
              {heading}
            </Text>
            <Text color="secondaryLabel">{text}</Text>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
