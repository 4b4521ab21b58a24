import { type ReactElement, useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import TextField, { type TextFieldProps } from '../../../components/controls/TextField';
import type { SymbolTarget } from '../hooks/useSymbolTarget';
import type { Draft } from '../logic/draft';
import FormulaPreview from './FormulaPreview';

type Selection = { start: number; end: number };

type DraftTextFieldProps = Omit<TextFieldProps, 'onFocus'> & {
  name: 'problemText' | 'wrongAnswer' | 'correctAnswer' | 'notes';
  onFocus(target: SymbolTarget): void;
};

export default function DraftTextField({
  name,
  onFocus,
  containerStyle,
  ...props
}: DraftTextFieldProps): ReactElement {
  const { getValues, setFocus } = useFormContext<Draft>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Draft, typeof name>({ name });
  const selectionRef = useRef<Selection>(null);
  // The selection is controlled only after an insertion; otherwise it would lag behind typing.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function insertSymbol(symbol: string): void {
    const text = getValues(name);
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    const cursorIndex = start + symbol.length;
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setForcedSelection(selectionRef.current);
    onChange(text.slice(0, start) + symbol + text.slice(end));
    setFocus(name);
  }

  return (
    <View style={containerStyle}>
      <TextField
        ref={ref}
        multiline
        scrollEnabled={false}
        value={value}
        selection={forcedSelection}
        error={fieldState.error?.message}
        onChangeText={(text) => {
          setForcedSelection(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        onFocus={() => onFocus({ insertSymbol })}
        {...props}
      />
      <FormulaPreview text={value} />
    </View>
  );
}
