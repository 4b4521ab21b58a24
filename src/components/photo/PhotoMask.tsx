import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Frame } from '../../domain/geometry';
import { lightColors } from '../../styles/theme';
import { ColorsContext } from '../../styles/useColors';
import Icon from '../Icon';
import Row from '../layout/Row';
import { useLayoutSize } from '../layout/useLayoutSize';
import Text from '../Text';
import { getFramePosition } from './framePosition';

const MIN_ICON_EDGE = 20;
const MIN_CAPTION_WIDTH = 190;

type PhotoMaskProps = { frame: Frame; caption?: string };

/** Positioned in percentages, so it covers the answer from the first frame. It lies on paper, so it is always light. */
export default function PhotoMask({ frame, caption }: PhotoMaskProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const hasIcon = size !== null && Math.min(size.width, size.height) >= MIN_ICON_EDGE;
  const hasCaption = hasIcon && caption !== undefined && size.width >= MIN_CAPTION_WIDTH;

  return (
    <Row
      accessible
      role="img"
      aria-label="Covered answer"
      gap="xs"
      onLayout={handleLayout}
      style={[styles.mask, getFramePosition(frame)]}
    >
      <ColorsContext value={lightColors}>
        {hasIcon && <Icon icon={EyeOff} size={15} color="accent" />}
        {hasCaption && (
          <Text variant="badge" color="accent" allowFontScaling={false}>
            {caption}
          </Text>
        )}
      </ColorsContext>
    </Row>
  );
}

const styles = StyleSheet.create({
  mask: {
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: lightColors.accentMuted,
    backgroundColor: lightColors.accentContainer,
  },
});
