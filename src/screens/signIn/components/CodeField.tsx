import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import Row from '../../../components/layout/Row';
import Text from '../../../components/Text';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii } from '../../../styles/theme';
import { CODE_LENGTH, parseCodeInput } from '../logic/signInCode';

type CodeFieldProps = { code: string; isInvalid: boolean; onChange(code: string): void };

/** One transparent input covers the cells, so that paste, autofill and screen readers work. */
export default function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const styles = useStyles();

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.current,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(code, text))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
