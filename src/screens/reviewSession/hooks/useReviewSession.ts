import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import { useToday } from '../../../app/core/todayContext';
import { useDatabaseMutation } from '../../../app/data/useDatabaseMutation';
import { useDatabaseSnapshot } from '../../../app/data/useDatabaseSnapshot';
import { getQueueHead, type QueueHead } from '../../../database/reviews/reviewQueue';
import {
  rateMistake,
  type RatingInput,
  type SavedRating,
  undoRating,
} from '../../../database/reviews/reviewWrites';

type ReviewSession = {
  headQuery: Pick<UseQueryResult<QueueHead>, 'data' | 'isError' | 'refetch'>;
  /** Oldest first. */
  savedRatings: SavedRating[];
  rateCard(input: RatingInput): void;
  undoLastRating(): void;
};

/**
 * Steps through the queue. Only a rating or an undo reads the next card, so sync cannot replace the
 * one on screen. The date is fixed at the start, so midnight adds no cards.
 */
export function useReviewSession(subjectId: string | undefined): ReviewSession {
  const { haptics } = useServices();
  const [scope] = useState({ dueOn: useToday(), subjectId });
  const {
    data: firstHead,
    isError,
    refetch,
  } = useDatabaseSnapshot((reader) => getQueueHead(reader, scope));
  const [latestHead, setLatestHead] = useState<QueueHead>();
  const [savedRatings, setSavedRatings] = useState<SavedRating[]>([]);

  const rating = useDatabaseMutation(
    async (transaction, input: RatingInput) => ({
      savedRating: await rateMistake(transaction, input),
      head: await getQueueHead(transaction, scope),
    }),
    {
      onSuccess({ savedRating, head }) {
        haptics.playFeedback(head.mistake ? 'impact' : 'success');
        setLatestHead(head);
        if (savedRating) setSavedRatings((previous) => [...previous, savedRating]);
      },
    },
  );

  const undo = useDatabaseMutation(
    async (transaction, savedRating: SavedRating) => {
      await undoRating(transaction, savedRating);
      return getQueueHead(transaction, scope, savedRating.mistakeId);
    },
    {
      onSuccess(head, undoneRating) {
        haptics.playFeedback('impact');
        setLatestHead(head);
        setSavedRatings((previous) => previous.filter((saved) => saved !== undoneRating));
      },
    },
  );

  const isSaving = rating.isPending || undo.isPending;
  return {
    headQuery: { data: latestHead ?? firstHead, isError, refetch },
    savedRatings,
    rateCard(input) {
      if (!isSaving) rating.mutate(input);
    },
    undoLastRating() {
      const lastRating = savedRatings.at(-1);
      if (lastRating && !isSaving) undo.mutate(lastRating);
    },
  };
}
