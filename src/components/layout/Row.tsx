import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../styles/theme';

type RowProps = ViewProps & { gap?: keyof typeof spacing };

/** Lays out its children horizontally, centered on the cross axis. */
export default function Row({ gap = 'sm', style, ...props }: RowProps): ReactElement {
  return <View style={[styles.row, { gap: spacing[gap] }, style]} {...props} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
