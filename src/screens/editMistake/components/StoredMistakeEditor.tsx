import type { ReactElement } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import { useDatabaseSnapshot } from '../../../app/data/useDatabaseSnapshot';
import QueryContent from '../../../components/states/QueryContent';
import StatusMessage from '../../../components/states/StatusMessage';
import { getMistake } from '../../../database/mistakes/mistakeDetails';
import { createStoredDraft, getChangedFields } from '../logic/draft';
import { saveDraftChanges } from '../logic/saveDraft';
import DiscardConfirmation, { type ClosingProps } from './DiscardConfirmation';
import DraftForm from './DraftForm';
import EditorHeader from './EditorHeader';

type StoredMistakeEditorProps = ClosingProps & { mistakeId: string };

/** Edits a snapshot, so a change from sync neither replaces the draft nor is overwritten by it. */
export default function StoredMistakeEditor({
  mistakeId,
  ...closingProps
}: StoredMistakeEditorProps): ReactElement {
  const { documentStore } = useServices();
  const draftQuery = useDatabaseSnapshot(async (reader) => {
    const mistake = await getMistake(reader, mistakeId);
    return mistake && createStoredDraft(mistake, documentStore);
  });

  return (
    <>
      <EditorHeader title="Edit mistake" />
      <QueryContent query={draftQuery}>
        {(initialDraft) =>
          initialDraft ? (
            <DraftForm
              initialDraft={initialDraft}
              saveDraft={(context, draft) =>
                saveDraftChanges(context, mistakeId, getChangedFields(initialDraft, draft))
              }
              onSaved={closingProps.onClose}
            >
              <DiscardConfirmation
                title="Discard your changes?"
                message="The mistake will stay as it was."
                {...closingProps}
              />
            </DraftForm>
          ) : (
            <StatusMessage
              mood="idle"
              title="This mistake was deleted"
              message="There’s nothing left to edit."
            />
          )
        }
      </QueryContent>
    </>
  );
}
