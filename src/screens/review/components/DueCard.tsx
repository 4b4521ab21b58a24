import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/controls/Button';
import Row from '../../../components/layout/Row';
import Mascot from '../../../components/mascot/Mascot';
import Text from '../../../components/Text';
import type { CountedLabel } from '../../../database/labels/labelQueries';
import { formatNumber } from '../../../lib/format';
import { lightColors, radii, spacing } from '../../../styles/theme';
import { ColorsContext } from '../../../styles/useColors';
import { useIsLargeText } from '../../../styles/useIsLargeText';
import { describeSubjectCounts, sumMistakeCounts } from '../logic/subjectCounts';
import AccentGradient from './AccentGradient';

type DueCardProps = { dueSubjects: CountedLabel[]; selectedSubject: CountedLabel | undefined };

/** The hero card. Like the mascot, it has the same colors in both appearances. */
export default function DueCard({ dueSubjects, selectedSubject }: DueCardProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const dueCount = selectedSubject?.mistakeCount ?? sumMistakeCounts(dueSubjects);

  return (
    <ColorsContext value={lightColors}>
      <View style={styles.card}>
        <AccentGradient />
        <Row>
          <View accessible style={styles.counts}>
            <Text variant="display" color="onAccent" maxFontSizeMultiplier={1.2}>
              {formatNumber(dueCount)}
            </Text>
            <Text variant="headline" color="onAccent">
              due today
            </Text>
            <Text color="onAccent" numberOfLines={2}>
              {selectedSubject ? `in ${selectedSubject.name}` : describeSubjectCounts(dueSubjects)}
            </Text>
          </View>
          {!isLargeText && (
            <View style={styles.mascot}>
              <Mascot size={96} />
            </View>
          )}
        </Row>
        <Button
          label="Start review"
          variant="inverse"
          onPress={() => navigation.navigate('ReviewSession', { subjectId: selectedSubject?.id })}
        />
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: lightColors.accent,
  },
  counts: { flex: 1, gap: 2 },
  mascot: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: lightColors.accentContainer,
  },
});
