import type { ReactElement } from 'react';

import Field from '../controls/Field';
import FormulaText from '../formula/FormulaText';
import Card from '../layout/Card';

export default function NotesCard({ notes }: { notes: string }): ReactElement | null {
  if (notes === '') return null;

  return (
    <Card>
      <Field label="Notes">
        <FormulaText>{notes}</FormulaText>
      </Field>
    </Card>
  );
}
