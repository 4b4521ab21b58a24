import { memo, type ReactElement } from 'react';

import { useLabels } from '../../../app/notebook/useLabels';
import Button from '../../../components/controls/Button';
import ChipRow from '../../../components/controls/ChipRow';
import ChoiceChips, { NO_FILTER_CHOICE } from '../../../components/controls/ChoiceChips';
import Field from '../../../components/controls/Field';
import Sheet, { type SheetVisibilityProps } from '../../../components/sheets/Sheet';
import type { MistakeStatus } from '../../../domain/reviewEvents';
import { STATUS_CHOICES } from '../logic/filterChoices';
import type { FilterProps } from './FilterChips';

function FilterSheet({
  filter,
  onChange,
  ...visibility
}: FilterProps & SheetVisibilityProps): ReactElement {
  const tags = useLabels('tag');

  return (
    <Sheet
      title="Filters"
      actions={<Button label="Done" onPress={visibility.onClose} />}
      {...visibility}
    >
      <Field label="Status">
        <ChipRow overflow="wrap">
          <ChoiceChips<MistakeStatus | undefined>
            choices={[NO_FILTER_CHOICE, ...STATUS_CHOICES]}
            selectedId={filter.status}
            onSelect={(status) => onChange({ ...filter, status })}
          />
        </ChipRow>
      </Field>
      {tags.length > 0 && (
        <Field label="Tag">
          <ChipRow overflow="wrap">
            <ChoiceChips<string | undefined>
              choices={[NO_FILTER_CHOICE, ...tags]}
              selectedId={filter.tagId}
              onSelect={(tagId) => onChange({ ...filter, tagId })}
            />
          </ChipRow>
        </Field>
      )}
    </Sheet>
  );
}

export default memo(FilterSheet);
