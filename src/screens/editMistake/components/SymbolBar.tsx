import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import Touchable from '../../../components/controls/Touchable';
import Text from '../../../components/Text';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../../styles/theme';

const SYMBOLS = [...'²√π≤÷×−=+≥≠±³()/^½°∠△θαβΔ∞≈∫∑→⇌₂₃₄$\\{}'];

export default function SymbolBar({ onInsert }: { onInsert(symbol: string): void }): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Symbols"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      style={styles.bar}
    >
      {SYMBOLS.map((symbol) => (
        <Touchable
          key={symbol}
          aria-label={`Insert ${symbol}`}
          onPress={() => onInsert(symbol)}
          style={styles.key}
        >
          <Text variant="problem" maxFontSizeMultiplier={1.5}>
            {symbol}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flex: 1 },
  content: { gap: spacing.xs },
  key: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
}));
