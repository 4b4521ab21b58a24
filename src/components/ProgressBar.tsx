import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { radii } from '../styles/theme';
import { useColors } from '../styles/useColors';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  /** Without a label the bar is decorative, and screen readers skip it. */
  label?: string;
  color?: string;
};

export default function ProgressBar({ fraction, label, color }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(fraction, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.indicator,
          { width: `${percent}%`, backgroundColor: color ?? colors.accent },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexGrow: 1,
    height: 8,
    maxHeight: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  indicator: { height: '100%', borderRadius: radii.pill },
}));
