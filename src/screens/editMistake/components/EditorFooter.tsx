import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../../components/controls/Button';
import Row from '../../../components/layout/Row';
import ScreenFooter from '../../../components/layout/ScreenFooter';
import InlineError from '../../../components/states/InlineError';
import { sizes, spacing } from '../../../styles/theme';
import type { SaveState } from '../hooks/useSaveDraft';
import type { SymbolTarget } from '../hooks/useSymbolTarget';
import SymbolBar from './SymbolBar';

/** The part of the footer that shows above an open keyboard. */
export const FOOTER_HEIGHT = spacing.md + sizes.button + spacing.sm;

type EditorFooterProps = SaveState & { symbolTarget: SymbolTarget | null; onSave(): void };

/** Save, which shares its row with the symbol bar while the user types. */
export default function EditorFooter({
  symbolTarget,
  onSave,
  isDisabled,
  isPending,
  isError,
}: EditorFooterProps): ReactElement {
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.lg);

  return (
    <KeyboardStickyView offset={{ opened: bottomPadding - spacing.sm }}>
      <ScreenFooter>
        {isError && (
          <InlineError message="Couldn’t save. Free up some storage and try again. Your draft is still here." />
        )}
        <Row>
          {symbolTarget && <SymbolBar onInsert={symbolTarget.insertSymbol} />}
          <Button
            label="Save"
            isLoading={isPending}
            isDisabled={isDisabled}
            onPress={onSave}
            style={!symbolTarget && styles.fullWidth}
          />
        </Row>
      </ScreenFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({ fullWidth: { flex: 1 } });
