import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing, type Tone } from '../../styles/theme';
import { useIsLargeText } from '../../styles/useIsLargeText';
import IconTile from '../IconTile';
import Text from '../Text';
import Row from './Row';

export type RowContentProps = {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  value?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The layout of one row of a `RowGroup`. */
export default function RowContent({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondaryLabel',
  value,
  icon,
  iconTone,
  leading,
  trailing,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      {leading}
      <View style={styles.titles}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
        {value !== undefined && isLargeText && <Text color="secondaryLabel">{value}</Text>}
      </View>
      {value !== undefined && !isLargeText && (
        <Text color="secondaryLabel" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.sm },
  titles: { flex: 1 },
  value: { maxWidth: '50%', marginRight: -spacing.xs },
});
