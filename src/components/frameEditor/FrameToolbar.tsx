import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Move from 'lucide-react-native/icons/move';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../../domain/geometry';
import { spacing } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import Row from '../layout/Row';
import Text from '../Text';
import {
  type FrameChange,
  type FrameLayout,
  moveFrameByStep,
  resizeFrameByStep,
} from './frameEditing';

const STEP_GROUPS = [
  {
    applyStep: moveFrameByStep,
    buttons: [
      { label: 'Move left', icon: ArrowLeft, direction: { x: -1, y: 0 } },
      { label: 'Move right', icon: ArrowRight, direction: { x: 1, y: 0 } },
      { label: 'Move up', icon: ArrowUp, direction: { x: 0, y: -1 } },
      { label: 'Move down', icon: ArrowDown, direction: { x: 0, y: 1 } },
    ],
  },
  {
    applyStep: resizeFrameByStep,
    buttons: [
      { label: 'Narrower', icon: FoldHorizontal, direction: { x: -1, y: 0 } },
      { label: 'Wider', icon: UnfoldHorizontal, direction: { x: 1, y: 0 } },
      { label: 'Shorter', icon: FoldVertical, direction: { x: 0, y: -1 } },
      { label: 'Taller', icon: UnfoldVertical, direction: { x: 0, y: 1 } },
    ],
  },
];

type FrameToolbarProps = { hint: string; layout: FrameLayout; onChange(change: FrameChange): void };

/** The hint, and buttons that adjust the active frame for those who cannot drag. */
export default function FrameToolbar({
  hint,
  layout: { frames, activeIndex, displaySize },
  onChange,
}: FrameToolbarProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  function handleStep(applyStep: typeof moveFrameByStep, direction: Point): void {
    if (activeIndex === null || !frames[activeIndex]) return;
    onChange({ index: activeIndex, frame: applyStep(frames[activeIndex], direction, displaySize) });
  }

  return (
    <View style={styles.toolbar}>
      {isExpanded &&
        STEP_GROUPS.map(({ applyStep, buttons }, groupIndex) => (
          <Row key={groupIndex} gap="md" style={styles.steps}>
            {buttons.map(({ direction, ...button }) => (
              <IconButton
                key={button.label}
                {...button}
                isDisabled={activeIndex === null}
                onPress={() => handleStep(applyStep, direction)}
              />
            ))}
          </Row>
        ))}
      <Row>
        <Text
          variant="caption"
          color="secondaryLabel"
          maxFontSizeMultiplier={1.4}
          style={styles.hint}
        >
          {hint}
        </Text>
        <IconButton
          icon={Move}
          label={isExpanded ? 'Hide the adjustment buttons' : 'Adjust with buttons'}
          variant={isExpanded ? 'active' : 'raised'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  steps: { justifyContent: 'center' },
  hint: { flex: 1 },
});
