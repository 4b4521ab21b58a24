import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet } from 'react-native';
import Animated, { SlideInRight, useReducedMotion } from 'react-native-reanimated';

import { useMistake } from '../../app/notebook/useMistake';
import type { Mistake } from '../../domain/mistake';
import { durations, spacing } from '../../styles/theme';
import AnalysisPanel from '../ai/AnalysisPanel';
import Button from '../controls/Button';
import ScreenBody from '../layout/ScreenBody';
import { useLayoutSize } from '../layout/useLayoutSize';
import NotesCard from '../mistake/NotesCard';
import DrawingPad from './DrawingPad';
import GuardedFooter from './GuardedFooter';
import QuestionCard from './QuestionCard';
import RevealedAnswer from './RevealedAnswer';

type FlashcardProps = {
  /** The mistake as it was when the card was loaded. It stays on screen if sync deletes it. */
  snapshot: Mistake;
  /** The buttons that replace "Show answer". */
  children: ReactNode;
};

/** Mount one per card, with a `key`, so that each card's first frame is its question side. */
export default function Flashcard({ snapshot, children }: FlashcardProps): ReactElement {
  const mistake = useMistake(snapshot.id).data ?? snapshot;
  const [isRevealed, setIsRevealed] = useState(false);
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);

  /** Scrolls an answer into view when it lies below a long problem. */
  function handleAnswerLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!viewportSize) return;
    const overflow = layout.y + layout.height + spacing.xl - viewportSize.height;
    if (overflow <= 0) return;
    scrollRef.current?.scrollTo({ y: Math.min(overflow, layout.y), animated: !isMotionReduced });
  }

  return (
    <>
      <ScreenBody
        ref={scrollRef}
        onLayout={handleViewportLayout}
        contentContainerStyle={styles.body}
      >
        {/* A fade would make the masks translucent, and show the answer under them. */}
        <Animated.View entering={SlideInRight.duration(durations.medium)} style={styles.cards}>
          <QuestionCard mistake={mistake} isRevealed={isRevealed}>
            {isRevealed && <RevealedAnswer mistake={mistake} onLayout={handleAnswerLayout} />}
          </QuestionCard>
          <DrawingPad isReadOnly={isRevealed} />
          {isRevealed && (
            <>
              <NotesCard notes={mistake.notes} />
              <AnalysisPanel mistake={mistake} hidesUpsell />
            </>
          )}
        </Animated.View>
      </ScreenBody>
      <GuardedFooter key={isRevealed ? 'answer' : 'question'}>
        {isRevealed ? children : <Button label="Show answer" onPress={() => setIsRevealed(true)} />}
      </GuardedFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: spacing.sm },
  cards: { flexGrow: 1, gap: spacing.md },
});
