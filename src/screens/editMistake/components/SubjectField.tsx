import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useLabels } from '../../../app/notebook/useLabels';
import ChipRow from '../../../components/controls/ChipRow';
import ChoiceChips from '../../../components/controls/ChoiceChips';
import Field from '../../../components/controls/Field';
import { isSameName } from '../../../domain/labels';
import type { Draft } from '../logic/draft';
import { listSubjectChoices } from '../logic/labelChoices';
import AddLabelChip from './AddLabelChip';

type SubjectFieldProps = {
  /** Called with the field's offset in its parent when Save finds no subject. */
  onScrollRequest(top: number): void;
};

export default function SubjectField({ onScrollRequest }: SubjectFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Draft, 'subjectName'>({ name: 'subjectName' });
  const choices = listSubjectChoices(useLabels('subject'), value);
  const topRef = useRef(0);

  // The form focuses its first invalid field. Chips take no focus, so they scroll into view instead.
  useImperativeHandle(ref, () => ({ focus: () => onScrollRequest(topRef.current) }));

  return (
    <View
      onLayout={({ nativeEvent }) => {
        topRef.current = nativeEvent.layout.y;
      }}
    >
      <Field label="Subject" error={fieldState.error?.message}>
        <ChipRow overflow="wrap">
          <ChoiceChips
            choices={choices}
            selectedId={choices.find(({ name }) => isSameName(name, value))?.id}
            onSelect={onChange}
          />
          <AddLabelChip kind="subject" onAdd={onChange} />
        </ChipRow>
      </Field>
    </View>
  );
}
