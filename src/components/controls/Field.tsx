import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../styles/theme';
import InlineError from '../states/InlineError';
import Text from '../Text';

type FieldProps = {
  label: string;
  error?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A label above a control, and its error below. */
export default function Field({ label, error, children, style }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text variant="caption" color="secondaryLabel">
        {label}
      </Text>
      {children}
      {error !== undefined && <InlineError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
