import { useMemo, useState } from 'react';

import { useLabels } from '../../../app/notebook/useLabels';
import type { MistakeFilter } from '../../../domain/mistake';

/** Holds the list's filter. A subject or a tag stops filtering once it is deleted. */
export function useListFilter(): [MistakeFilter, (filter: MistakeFilter) => void] {
  const [selection, setSelection] = useState<MistakeFilter>({});
  const subjectId = useLabels('subject').find(({ id }) => id === selection.subjectId)?.id;
  const tagId = useLabels('tag').find(({ id }) => id === selection.tagId)?.id;

  return [
    useMemo(() => ({ ...selection, subjectId, tagId }), [selection, subjectId, tagId]),
    setSelection,
  ];
}
