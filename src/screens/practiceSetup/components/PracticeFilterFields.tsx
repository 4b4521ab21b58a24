import type { ReactElement } from 'react';

import { useLabels } from '../../../app/notebook/useLabels';
import { ERROR_TYPE_CHOICES } from '../../../components/mistake/errorTypeChoices';
import type { MistakeFilter } from '../../../domain/mistake';
import FilterField from './FilterField';
import WeakPointField from './WeakPointField';

type PracticeFilterFieldsProps = { filter: MistakeFilter; onChange(filter: MistakeFilter): void };

export default function PracticeFilterFields({
  filter,
  onChange,
}: PracticeFilterFieldsProps): ReactElement {
  const subjects = useLabels('subject');
  const tags = useLabels('tag');

  return (
    <>
      <FilterField
        label="Subject"
        choices={subjects}
        selectedId={filter.subjectId}
        onSelect={(subjectId) => onChange({ ...filter, subjectId })}
      />
      <FilterField
        label="Tag"
        choices={tags}
        selectedId={filter.tagId}
        onSelect={(tagId) => onChange({ ...filter, tagId })}
      />
      <FilterField
        label="Error type"
        choices={ERROR_TYPE_CHOICES}
        selectedId={filter.errorType}
        onSelect={(errorType) => onChange({ ...filter, errorType })}
      />
      <WeakPointField
        selectedId={filter.knowledgePoint}
        onSelect={(knowledgePoint) => onChange({ ...filter, knowledgePoint })}
      />
    </>
  );
}
