import { createFullCrop } from '../../../domain/capture/capture';
import {
  applyPhotoEdit,
  createCapturedDraft,
  draftSchema,
  EMPTY_DRAFT,
  getChangedFields,
} from './draft';

const CROP = createFullCrop({ uri: 'file:///page.jpg', width: 400, height: 200 });
const FIRST_MASK = { left: 0, top: 0, width: 0.5, height: 0.5 };
const SECOND_MASK = { left: 0.5, top: 0.5, width: 0.5, height: 0.5 };

function buildProblem(text, masks) {
  return {
    photo: { file: { ...CROP.source, uri: `file:///${text}.jpg` }, crop: CROP },
    recognition: { rawText: text, unmaskedText: text, masks },
  };
}

const DRAFT = createCapturedDraft(buildProblem('first', [FIRST_MASK]));
const SECOND_CROP = { field: 'image', problem: buildProblem('second', [SECOND_MASK]) } as const;

test('cropping again replaces suggestions that were not edited', () => {
  expect(applyPhotoEdit(DRAFT, SECOND_CROP)).toMatchObject({
    problemText: 'second',
    imageMasks: [SECOND_MASK],
  });
});

test('cropping again keeps corrected text', () => {
  expect(applyPhotoEdit({ ...DRAFT, problemText: 'corrected' }, SECOND_CROP)).toMatchObject({
    problemText: 'corrected',
    ocrRawText: 'second',
  });
});

test('cropping again does not restore a removed mask', () => {
  expect(applyPhotoEdit({ ...DRAFT, imageMasks: [] }, SECOND_CROP).imageMasks).toEqual([]);
});

test('a copy of a value is not a change', () => {
  expect(getChangedFields(DRAFT, { ...structuredClone(DRAFT), notes: 'Signs' })).toEqual({
    notes: 'Signs',
  });
});

test('a changed photo includes its masks, which replace any synced for the previous photo', () => {
  const draft = applyPhotoEdit(EMPTY_DRAFT, { field: 'image', problem: buildProblem('first', []) });

  expect(getChangedFields(EMPTY_DRAFT, draft).imageMasks).toEqual([]);
});

test.each([
  ['problemText', 5000],
  ['notes', 5000],
  ['wrongAnswer', 2000],
  ['correctAnswer', 2000],
])('%s takes exactly %i code points', (name, limit) => {
  const isValid = (length) =>
    draftSchema.safeParse({ ...DRAFT, subjectName: 'Math', [name]: '𝑥'.repeat(length) }).success;

  expect([isValid(limit), isValid(limit + 1)]).toEqual([true, false]);
});
