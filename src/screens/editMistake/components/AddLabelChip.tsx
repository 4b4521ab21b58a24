import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import Chip from '../../../components/controls/Chip';
import Sheet from '../../../components/sheets/Sheet';
import { useSheet } from '../../../components/sheets/useSheet';
import LabelNameForm, { type LabelNameFormProps } from './LabelNameForm';

const TITLES = { subject: 'New subject', tag: 'Add tag' };

/** Asks for a name. The label itself is created when the mistake is saved. */
export default function AddLabelChip({ onAdd, ...props }: LabelNameFormProps): ReactElement {
  const sheet = useSheet();

  function handleAdd(name: string): void {
    Keyboard.dismiss();
    sheet.close();
    onAdd(name);
  }

  return (
    <>
      <Chip label={TITLES[props.kind]} icon={Plus} onPress={sheet.open} />
      <Sheet title={TITLES[props.kind]} {...sheet.props}>
        <LabelNameForm onAdd={handleAdd} {...props} />
      </Sheet>
    </>
  );
}
