import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';

import { useLabels } from '../../../app/notebook/useLabels';
import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import ChoiceChips, { NO_FILTER_CHOICE } from '../../../components/controls/ChoiceChips';
import type { MistakeFilter } from '../../../domain/mistake';
import { STATUS_CHOICES } from '../logic/filterChoices';

export type FilterProps = { filter: MistakeFilter; onChange(filter: MistakeFilter): void };

/** The subjects, after a removable chip for each filter that was set in the sheet. */
function FilterChips({ filter, onChange }: FilterProps): ReactElement {
  const subjects = useLabels('subject');
  const tag = useLabels('tag').find(({ id }) => id === filter.tagId);
  const status = STATUS_CHOICES.find(({ id }) => id === filter.status);

  return (
    <ChipRow>
      {status && (
        <Chip
          role="checkbox"
          isSelected
          label={status.name}
          trailingIcon={X}
          onPress={() => onChange({ ...filter, status: undefined })}
        />
      )}
      {tag && (
        <Chip
          role="checkbox"
          isSelected
          label={tag.name}
          trailingIcon={X}
          onPress={() => onChange({ ...filter, tagId: undefined })}
        />
      )}
      <ChoiceChips<string | undefined>
        choices={[NO_FILTER_CHOICE, ...subjects]}
        selectedId={filter.subjectId}
        onSelect={(subjectId) => onChange({ ...filter, subjectId })}
      />
    </ChipRow>
  );
}

export default memo(FilterChips);
