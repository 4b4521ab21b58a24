import type { Choice } from '../../../components/controls/ChoiceChips';
import { isSameName, type Label } from '../../../domain/labels';

const SUGGESTED_SUBJECT_NAMES = ['Math', 'Physics', 'Chemistry', 'Biology', 'English'];
const MAX_SUGGESTED_TAG_COUNT = 6;

/** The user's subjects, common ones while those are few, and a new one once it is selected. */
export function listSubjectChoices(subjects: Label[], selectedName: string): Choice<string>[] {
  const choiceCount = Math.max(subjects.length, SUGGESTED_SUBJECT_NAMES.length);
  const choices = appendNames(subjects.map(toChoice), SUGGESTED_SUBJECT_NAMES).slice(
    0,
    choiceCount,
  );
  return appendNames(choices, selectedName === '' ? [] : [selectedName]);
}

/** The first few tags and all selected ones. The others are found by typing. */
export function listTagChoices(tags: Label[], selectedNames: string[]): Choice<string>[] {
  const visibleTags = tags.filter(
    (tag, index) => index < MAX_SUGGESTED_TAG_COUNT || includesName(selectedNames, tag.name),
  );
  return appendNames(visibleTags.map(toChoice), selectedNames);
}

export function includesName(names: string[], name: string): boolean {
  return names.some((candidate) => isSameName(candidate, name));
}

/** A label is identified by its name until Save creates it. */
function toChoice({ name, color }: { name: string; color?: string }): Choice<string> {
  return { id: name, name, color };
}

function appendNames(choices: Choice<string>[], names: string[]): Choice<string>[] {
  const existingNames = choices.map((choice) => choice.name);
  const newNames = names.filter((name) => !includesName(existingNames, name));
  return [...choices, ...newNames.map((name) => toChoice({ name }))];
}
