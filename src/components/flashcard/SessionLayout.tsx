import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, spacing } from '../../styles/theme';
import BackButton from '../controls/BackButton';
import IconButton from '../controls/IconButton';
import Row from '../layout/Row';
import Screen from '../layout/Screen';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

type SessionLayoutProps = {
  answeredCount: number;
  totalCount: number;
  /** Reverts the last answer. */
  onUndo(): void;
  children: ReactNode;
};

/** The screen of a review or a practice: its progress, above a card or the summary. */
export default function SessionLayout({
  answeredCount,
  totalCount,
  onUndo,
  children,
}: SessionLayoutProps): ReactElement {
  const cardNumber = Math.min(answeredCount + 1, totalCount);

  return (
    <Screen>
      <Row gap="md" style={styles.header}>
        <BackButton variant="close" />
        {totalCount > 0 && (
          <>
            <ProgressBar label="Cards answered" fraction={answeredCount / totalCount} />
            <Text
              aria-live="polite"
              variant="caption"
              color="secondaryLabel"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.counter}
            >
              {`${cardNumber} / ${totalCount}`}
            </Text>
            <IconButton
              icon={Undo2}
              label="Undo last answer"
              isDisabled={answeredCount === 0}
              onPress={onUndo}
            />
          </>
        )}
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  counter: { fontVariant: ['tabular-nums'] },
});
