import { saveAnalysis } from '../../src/database/analyses/analyses';
import { saveWeakSummary } from '../../src/database/analyses/weakSummaries';
import type { Transaction } from '../../src/database/database';
import { listLabels } from '../../src/database/labels/labelQueries';
import { deleteSubject, deleteTag, updateLabel } from '../../src/database/labels/labelWrites';
import { getMistake } from '../../src/database/mistakes/mistakeDetails';
import {
  createMistake,
  setMistakeDeleted,
  updateMistake,
} from '../../src/database/mistakes/mistakeWrites';
import { listReviewLogs } from '../../src/database/reviews/reviewHistory';
import {
  rateMistake,
  setMistakeMastered,
  undoRating,
} from '../../src/database/reviews/reviewWrites';
import { isSameName, type LabelKind } from '../../src/domain/labels';
import type { Mistake } from '../../src/domain/mistake';
import { RATINGS } from '../../src/domain/scheduling';
import { buildMistakeInput } from '../builders/mistakes';
import { selectValues, type SyncDevice, writeImageFiles } from '../builders/syncDevices';

/** `targetIndex` selects the record and `valueIndex` its new value. `text` is unique to a step. */
type ActionInput = { device: SyncDevice; targetIndex: number; valueIndex: number; text: string };
type Action = (transaction: Transaction, input: ActionInput) => Promise<unknown>;
type MistakeAction = (
  transaction: Transaction,
  mistake: Mistake,
  input: ActionInput,
) => Promise<unknown>;

const LABEL_NAMES = ['Math', 'MATH', 'Équations', ' équations ', 'Physics'];

export const USER_ACTIONS: Record<string, Action> = {
  async createMistake(transaction, { device, targetIndex, valueIndex, text }) {
    const input = buildMistakeInput({
      problemText: text,
      notes: text,
      subjectName: selectItem(LABEL_NAMES, targetIndex),
      tagNames: [selectItem(LABEL_NAMES, valueIndex)],
      image: await writeImageFiles(device, text),
    });
    await createMistake(transaction, input);
  },
  editProblem: bindMistake((transaction, { id }, { valueIndex, text }) =>
    updateMistake(transaction, id, {
      problemText: text,
      tagNames: [selectItem(LABEL_NAMES, valueIndex)],
    }),
  ),
  editNote: bindMistake((transaction, { id }, { text }) =>
    updateMistake(transaction, id, { notes: text }),
  ),
  replaceImage: bindMistake(async (transaction, { id }, { device, text }) =>
    updateMistake(transaction, id, { image: await writeImageFiles(device, text) }),
  ),
  rateMistake: bindMistake((transaction, { id, schedule }, { valueIndex }) =>
    rateMistake(transaction, {
      mistakeId: id,
      rating: selectItem(RATINGS, valueIndex),
      expectedRepetitions: schedule.repetitions,
    }),
  ),
  undoRating: bindMistake(async (transaction, { id }) => {
    const log = (await listReviewLogs(transaction, id)).at(-1);
    if (log) await undoRating(transaction, { logId: log.id, mistakeId: id });
  }),
  toggleMastery: bindMistake((transaction, { id, schedule }) =>
    setMistakeMastered(transaction, { mistakeId: id, isMastered: schedule.status !== 'mastered' }),
  ),
  analyzeMistake: bindMistake((transaction, { id }, { text }) =>
    saveAnalysis(transaction, id, {
      cause: text,
      solutionSteps: [],
      knowledgePoints: [text],
      suggestion: '',
      model: '',
    }),
  ),
  deleteMistake: bindMistake((transaction, { id }) =>
    setMistakeDeleted(transaction, { id, deleted: true }),
  ),
  async restoreMistake(transaction, { device, targetIndex }) {
    const ids = await selectValues(
      device,
      `select id from mistakes where deleted and problemText != ''`,
    );
    const id = selectItem(ids, targetIndex);
    if (id) await setMistakeDeleted(transaction, { id, deleted: false });
  },
  saveSummary: (transaction, { text }) => saveWeakSummary(transaction, { text, topPoints: [] }),
  renameSubject: (transaction, input) => renameLabel(transaction, 'subject', input),
  renameTag: (transaction, input) => renameLabel(transaction, 'tag', input),
  async deleteSubject(transaction, { targetIndex, valueIndex }) {
    const subjects = await listLabels(transaction, 'subject');
    const subject = selectItem(subjects, targetIndex);
    const otherSubjects = subjects.filter((other) => other !== subject);
    const targetSubjectId = selectItem(otherSubjects, valueIndex)?.id ?? null;
    if (subject) await deleteSubject(transaction, { id: subject.id, targetSubjectId });
  },
  async deleteTag(transaction, { targetIndex }) {
    const tag = selectItem(await listLabels(transaction, 'tag'), targetIndex);
    if (tag) await deleteTag(transaction, tag.id);
  },
};

export function selectItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length];
}

/** Returns an action on one of the device's mistakes, which does nothing when there is none. */
function bindMistake(action: MistakeAction): Action {
  return async (transaction, input) => {
    const ids = await selectValues(
      input.device,
      'select id from mistakes where not deleted order by id',
    );
    const id = selectItem(ids, input.targetIndex);
    if (id) await action(transaction, await getMistake(transaction, id), input);
  };
}

async function renameLabel(transaction: Transaction, kind: LabelKind, input: ActionInput) {
  const labels = await listLabels(transaction, kind);
  const label = selectItem(labels, input.targetIndex);
  const name = selectItem(LABEL_NAMES, input.valueIndex);
  const isDuplicate = labels.some((other) => isSameName(other.name, name));
  if (label && !isDuplicate) await updateLabel(transaction, kind, { ...label, name });
}
