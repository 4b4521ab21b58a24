import { type ReactElement, useState } from 'react';

import { showToast } from '../../../app/toasts/toastStore';
import type { CapturedProblem } from '../../../domain/capture/capture';
import { formatCount } from '../../../lib/format';
import { createCapturedDraft, type Draft, EMPTY_DRAFT } from '../logic/draft';
import { saveNewDraft } from '../logic/saveDraft';
import DiscardConfirmation, { type ClosingProps } from './DiscardConfirmation';
import DraftForm from './DraftForm';
import EditorHeader from './EditorHeader';

type NewMistakeEditorProps = ClosingProps & { problems: CapturedProblem[] };

/** Steps through `problems`, carrying the subject and tags over. With none, it starts empty. */
export default function NewMistakeEditor({
  problems,
  ...closingProps
}: NewMistakeEditorProps): ReactElement {
  const [savedCount, setSavedCount] = useState(0);
  const [previousLabels, setPreviousLabels] = useState<Pick<Draft, 'subjectName' | 'tagNames'>>();
  const problem = problems[savedCount];
  const unsavedCount = problems.length - savedCount;

  function handleSaved({ subjectName, tagNames }: Draft): void {
    if (unsavedCount > 1) {
      setPreviousLabels({ subjectName, tagNames });
      setSavedCount(savedCount + 1);
      return;
    }
    const summary = problems.length > 1 ? `${problems.length} mistakes saved` : 'Saved';
    showToast({ message: `${summary}. First review tomorrow.` });
    closingProps.onClose();
  }

  return (
    <>
      <EditorHeader
        title="New mistake"
        progress={problems.length > 1 ? `${savedCount + 1} of ${problems.length}` : undefined}
      />
      <DraftForm
        key={savedCount}
        initialDraft={{
          ...(problem ? createCapturedDraft(problem) : EMPTY_DRAFT),
          ...previousLabels,
        }}
        isAfterSave={savedCount > 0}
        saveDraft={saveNewDraft}
        onSaved={handleSaved}
      >
        <DiscardConfirmation
          title={
            unsavedCount > 1 ? `Discard these ${unsavedCount} mistakes?` : 'Discard this mistake?'
          }
          message={
            savedCount > 0
              ? `You’ll keep the ${formatCount(savedCount, 'mistake')} you already saved.`
              : 'Nothing has been saved yet.'
          }
          hasCapturedPhoto={problem !== undefined}
          {...closingProps}
        />
      </DraftForm>
    </>
  );
}
