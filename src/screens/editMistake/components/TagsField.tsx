import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useLabels } from '../../../app/notebook/useLabels';
import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import Field from '../../../components/controls/Field';
import { isSameName } from '../../../domain/labels';
import type { Draft } from '../logic/draft';
import { includesName, listTagChoices } from '../logic/labelChoices';
import AddLabelChip from './AddLabelChip';

export default function TagsField(): ReactElement {
  const { value: tagNames, onChange } = useController<Draft, 'tagNames'>({
    name: 'tagNames',
  }).field;
  const tags = useLabels('tag');

  function handleAdd(name: string): void {
    if (!includesName(tagNames, name)) onChange([...tagNames, name]);
  }

  function handleRemove(name: string): void {
    onChange(tagNames.filter((tagName) => !isSameName(tagName, name)));
  }

  return (
    <Field label="Tags">
      <ChipRow overflow="wrap">
        {listTagChoices(tags, tagNames).map(({ name }) => {
          const isSelected = includesName(tagNames, name);
          return (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              isSelected={isSelected}
              trailingIcon={isSelected ? X : undefined}
              onPress={() => (isSelected ? handleRemove(name) : handleAdd(name))}
            />
          );
        })}
        <AddLabelChip
          kind="tag"
          suggestions={tags.filter((tag) => !includesName(tagNames, tag.name))}
          onAdd={handleAdd}
        />
      </ChipRow>
    </Field>
  );
}
