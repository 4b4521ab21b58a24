import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '../../styles/theme';
import { useColors } from '../../styles/useColors';
import FormulaText from '../formula/FormulaText';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';

type AnswerTileProps = {
  icon: LucideIcon;
  title: string;
  tone: Tone;
  text: string;
  isFullWidth: boolean;
  children?: ReactNode;
};

export default function AnswerTile({
  icon,
  title,
  tone,
  text,
  isFullWidth,
  children,
}: AnswerTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        { flexBasis: isFullWidth ? '100%' : '40%', backgroundColor: colors[background] },
      ]}
    >
      <Row gap="xs">
        <Icon icon={icon} size={14} color={foreground} />
        <Text variant="caption" color={foreground} style={styles.title}>
          {title}
        </Text>
      </Row>
      {text !== '' && <FormulaText>{text}</FormulaText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.md, borderRadius: radii.input },
  title: { flexShrink: 1 },
});
