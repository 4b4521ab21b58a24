import { type ReactElement, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/theme';
import { SurfaceContext, useRaisedColor } from './surface';

export default function Card({ style, children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useRaisedColor();
  const isNested = use(SurfaceContext) === 'card';

  return (
    <View style={[styles.card, { backgroundColor }, !isNested && styles.shadow, style]} {...props}>
      <SurfaceContext value={isNested ? 'background' : 'card'}>{children}</SurfaceContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  shadow: { boxShadow: `0 2px 8px ${colors.shadow}` },
}));
