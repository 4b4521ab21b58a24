import type { ReactElement } from 'react';

import type { TimePickerProps } from '../../src/services/timePicker/timePicker';
import { radii, spacing, typography } from '../../src/styles/theme';
import { useColors } from '../../src/styles/useColors';

export default function BrowserTimePicker({
  label,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize } = typography.largeTitle;

  return (
    <div
      style={{
        padding: spacing.xl,
        borderRadius: radii.card,
        background: colors.inset,
        textAlign: 'center',
      }}
    >
      <input
        type="time"
        aria-label={label}
        defaultValue={value}
        // The value is empty while one of its fields is cleared.
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          fontFamily,
          fontSize,
          border: 0,
          background: 'none',
          color: colors.label,
          colorScheme: 'light dark',
        }}
      />
    </div>
  );
}
