import { type ReactElement, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing, typography } from '../../styles/theme';
import { useColors } from '../../styles/useColors';
import { useRaisedColor } from '../layout/surface';
import Field from './Field';

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  error,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const backgroundColor = useRaisedColor();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error} style={containerStyle}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryLabel}
        selectionColor={colors.illustration}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { backgroundColor },
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...typography.input,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.separator,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.label,
  },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineWidth: 1 },
  invalid: { borderColor: colors.negative, outlineColor: colors.negative, outlineWidth: 1 },
}));
