import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import Icon from '../../../components/Icon';
import Row from '../../../components/layout/Row';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, sizes, typography } from '../../../styles/theme';
import { useColors } from '../../../styles/useColors';
import { useIsLargeText } from '../../../styles/useIsLargeText';

type SearchFieldProps = { value: string; onChange(value: string): void };

export default function SearchField({ value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <Row style={styles.field}>
      <Icon icon={Search} size={18} color="secondaryLabel" />
      <TextInput
        role="searchbox"
        aria-label="Search"
        placeholder={isLargeText ? 'Search' : 'Search text, notes and tags'}
        placeholderTextColor={colors.secondaryLabel}
        selectionColor={colors.illustration}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flex: 1, paddingLeft: 14, borderRadius: radii.input, backgroundColor: colors.fill },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: 15,
    color: colors.label,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
