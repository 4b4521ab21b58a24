import Award from 'lucide-react-native/icons/award';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import { useDatabaseMutation } from '../../../app/data/useDatabaseMutation';
import Button from '../../../components/controls/Button';
import { setMistakeMastered } from '../../../database/reviews/reviewWrites';
import type { Mistake } from '../../../domain/mistake';

export default function MasteryButton({ mistake }: { mistake: Mistake }): ReactElement {
  const { haptics } = useServices();
  const isMastered = mistake.schedule.status === 'mastered';
  const { mutate, isPending } = useDatabaseMutation(setMistakeMastered, {
    onSuccess: () => haptics.playFeedback('success'),
  });

  return (
    <Button
      label={isMastered ? 'Un-master' : 'Mark mastered'}
      icon={isMastered ? RotateCcw : Award}
      variant={isMastered ? 'neutral' : 'positive'}
      isLoading={isPending}
      onPress={() => mutate({ mistakeId: mistake.id, isMastered: !isMastered })}
    />
  );
}
