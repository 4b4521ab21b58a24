import { type ReactElement, useState } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import { useDatabaseMutation } from '../../../app/data/useDatabaseMutation';
import { useLabels } from '../../../app/notebook/useLabels';
import ChoiceList from '../../../components/controls/ChoiceList';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import type { CountedLabel } from '../../../database/labels/labelQueries';
import { deleteSubject, deleteTag } from '../../../database/labels/labelWrites';
import type { LabelKind } from '../../../domain/labels';
import { formatCount } from '../../../lib/format';

type DeleteLabelSheetProps = SheetVisibilityProps & { kind: LabelKind; label: CountedLabel };

export default function DeleteLabelSheet({
  kind,
  label,
  ...visibility
}: DeleteLabelSheetProps): ReactElement {
  const { haptics } = useServices();
  const [targetSubjectId, setTargetSubjectId] = useState<string | null>(null);
  const otherSubjects = useLabels('subject').filter(({ id }) => id !== label.id);
  const needsTarget = kind === 'subject' && label.mistakeCount > 0;

  const { mutate, isPending } = useDatabaseMutation(
    (transaction) =>
      kind === 'tag'
        ? deleteTag(transaction, label.id)
        : deleteSubject(transaction, { id: label.id, targetSubjectId }),
    {
      onSuccess() {
        haptics.playFeedback('warning');
        visibility.onClose();
      },
    },
  );

  return (
    <ConfirmSheet
      title={`Delete ${label.name}?`}
      message={describeConsequence(kind, label.mistakeCount, otherSubjects.length > 0)}
      confirmButton={{
        label: needsTarget ? 'Move and delete' : 'Delete',
        isDisabled: needsTarget && targetSubjectId === null,
        isLoading: isPending,
        onPress: mutate,
      }}
      {...visibility}
    >
      {needsTarget && otherSubjects.length > 0 && (
        <ChoiceList
          choices={otherSubjects}
          selectedId={targetSubjectId}
          onSelect={setTargetSubjectId}
        />
      )}
    </ConfirmSheet>
  );
}

function describeConsequence(
  kind: LabelKind,
  mistakeCount: number,
  hasOtherSubjects: boolean,
): string {
  const mistakes = formatCount(mistakeCount, 'mistake');
  if (mistakeCount === 0) return 'No mistakes use it.';
  if (kind === 'tag') return `The tag comes off ${mistakes}. Nothing else changes.`;
  return hasOtherSubjects
    ? `Choose where to move its ${mistakes}.`
    : `Add another subject first, then move its ${mistakes} there.`;
}
