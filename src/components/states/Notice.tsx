import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '../../styles/theme';
import { useColors } from '../../styles/useColors';
import { useIsLargeText } from '../../styles/useIsLargeText';
import FormulaText from '../formula/FormulaText';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';

type NoticeProps = {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: Tone;
  /** An action, such as a `TextButton`. */
  children?: ReactNode;
};

export default function Notice({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];

  return (
    <Row style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={18} color={foreground} />
      <View style={styles.message}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        <FormulaText variant="caption" color={foreground}>
          {message}
        </FormulaText>
        {isLargeText && <Row>{children}</Row>}
      </View>
      {!isLargeText && children}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.input },
  message: { flex: 1, paddingVertical: 10 },
});
