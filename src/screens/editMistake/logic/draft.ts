import { z } from 'zod';

import {
  type CapturedProblem,
  createFullCrop,
  type CroppedPhoto,
  type PhotoEdit,
  type PhotoField,
  type Recognition,
  remapMasks,
} from '../../../domain/capture/capture';
import type { Frame } from '../../../domain/geometry';
import type { StoredImage } from '../../../domain/images';
import { UNSORTED_SUBJECT } from '../../../domain/labels';
import {
  ERROR_TYPES,
  MAX_ANSWER_LENGTH,
  MAX_TEXT_LENGTH,
  type Mistake,
} from '../../../domain/mistake';
import { countCharacters } from '../../../domain/text';
import { formatCount, formatNumber } from '../../../lib/format';
import { isJsonEqual } from '../../../lib/isJsonEqual';
import type { DocumentStore } from '../../../services/documentStore/documentStore';
import { getStoredImageFile } from '../../../services/storedImages';

/** `unsynced` is a stored photo whose file has not reached this device yet. */
type DraftPhoto = CroppedPhoto | 'unsynced' | null;

/** SQLite ends a string at U+0000, which text copied from a PDF can contain. */
function removeNullCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(removeNullCharacters)
    .trim()
    .superRefine((text, context) => {
      const excessLength = countCharacters(text) - maxLength;
      if (excessLength <= 0) return;
      context.addIssue(
        `Use ${formatCount(maxLength, 'character')} or fewer (${formatNumber(excessLength)} too many)`,
      );
    });
}

export const draftSchema = z
  .object({
    problemText: createTextSchema(MAX_TEXT_LENGTH),
    subjectName: z.string().min(1, 'Choose a subject'),
    wrongAnswer: createTextSchema(MAX_ANSWER_LENGTH),
    correctAnswer: createTextSchema(MAX_ANSWER_LENGTH),
    errorType: z.enum(ERROR_TYPES),
    tagNames: z.array(z.string()),
    notes: createTextSchema(MAX_TEXT_LENGTH),
    image: z.custom<DraftPhoto>(),
    imageMasks: z.custom<Frame[]>(),
    answerImage: z.custom<DraftPhoto>(),
    ocrRawText: z.string(),
    /** The suggestions for a photo captured in this editor. They are not saved. */
    recognition: z.custom<Recognition | null>(),
  })
  .refine((draft) => draft.problemText !== '' || draft.image !== null, {
    path: ['problemText'],
    error: 'Type the problem or add a photo',
  });

export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = {
  problemText: '',
  subjectName: '',
  wrongAnswer: '',
  correctAnswer: '',
  errorType: 'other',
  tagNames: [],
  notes: '',
  image: null,
  imageMasks: [],
  answerImage: null,
  ocrRawText: '',
  recognition: null,
};

export function createCapturedDraft(problem: CapturedProblem): Draft {
  return replaceProblemPhoto(EMPTY_DRAFT, problem);
}

export function createStoredDraft(mistake: Mistake, documentStore: DocumentStore): Draft {
  return {
    problemText: mistake.problemText,
    subjectName: mistake.subject.id === UNSORTED_SUBJECT.id ? '' : mistake.subject.name,
    wrongAnswer: mistake.wrongAnswer,
    correctAnswer: mistake.correctAnswer,
    errorType: mistake.errorType,
    tagNames: mistake.tags.map((tag) => tag.name),
    notes: mistake.notes,
    image: mistake.image && toDraftPhoto(mistake.image, documentStore),
    imageMasks: mistake.imageMasks,
    answerImage: mistake.answerImage && toDraftPhoto(mistake.answerImage, documentStore),
    ocrRawText: mistake.ocrRawText,
    recognition: null,
  };
}

export function applyPhotoEdit(draft: Draft, edit: PhotoEdit): Draft {
  switch (edit.field) {
    case 'image':
      return replaceProblemPhoto(draft, edit.problem);
    case 'answerImage':
      return { ...draft, answerImage: edit.photo };
    case 'imageMasks':
      return { ...draft, imageMasks: edit.masks };
  }
}

export function removePhoto(draft: Draft, field: PhotoField): Draft {
  return field === 'image'
    ? { ...draft, image: null, imageMasks: [], ocrRawText: '', recognition: null }
    : { ...draft, answerImage: null };
}

/** Returns the fields of `draft` that differ from `initialDraft`. */
export function getChangedFields(initialDraft: Draft, draft: Draft): Partial<Draft> {
  const changedEntries = Object.entries(draft).filter(
    ([name, value]) => !isJsonEqual(value, initialDraft[name as keyof Draft]),
  );
  const changes = Object.fromEntries(changedEntries);
  // Masks that were synced for the previous photo must not end up on the new one.
  return 'image' in changes ? { ...changes, imageMasks: draft.imageMasks } : changes;
}

/** The new suggestions replace the previous ones, but never text or masks that the user has edited. */
function replaceProblemPhoto(draft: Draft, problem: CapturedProblem): Draft {
  const { photo, recognition } = problem;
  const isTextEdited =
    draft.problemText.trim() !== '' && draft.problemText !== draft.recognition?.unmaskedText;

  return {
    ...draft,
    image: photo,
    imageMasks: selectMasks(draft, problem),
    problemText: isTextEdited ? draft.problemText : recognition.unmaskedText,
    ocrRawText: recognition.rawText,
    recognition,
  };
}

function selectMasks({ image, imageMasks, recognition }: Draft, problem: CapturedProblem): Frame[] {
  const nextCrop = problem.photo.crop;
  const isSameSource =
    image !== null && image !== 'unsynced' && image.crop.source.uri === nextCrop.source.uri;
  const areMasksEdited = !isJsonEqual(imageMasks, recognition?.masks);
  return isSameSource && areMasksEdited
    ? remapMasks(imageMasks, image.crop, nextCrop)
    : problem.recognition.masks;
}

function toDraftPhoto({ id, size }: StoredImage, documentStore: DocumentStore): DraftPhoto {
  if (!size) return 'unsynced';
  const file = getStoredImageFile(documentStore, id, size);
  return { file, crop: createFullCrop(file) };
}
