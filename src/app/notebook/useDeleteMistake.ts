import { setMistakeDeleted } from '../../database/mistakes/mistakeWrites';
import { useServices } from '../core/servicesContext';
import { useDatabaseMutation } from '../data/useDatabaseMutation';
import { showToast } from '../toasts/toastStore';

/** Returns a function that deletes a mistake and offers Undo. */
export function useDeleteMistake(): (mistakeId: string) => void {
  const { haptics } = useServices();

  const restoration = useDatabaseMutation((transaction, id: string) =>
    setMistakeDeleted(transaction, { id, deleted: false }),
  );
  const deletion = useDatabaseMutation(
    (transaction, id: string) => setMistakeDeleted(transaction, { id, deleted: true }),
    {
      onSuccess(_result, id) {
        haptics.playFeedback('warning');
        showToast({
          message: 'Mistake deleted',
          action: { label: 'Undo', onPress: () => restoration.mutate(id) },
        });
      },
    },
  );
  return deletion.mutate;
}
