import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMistakeCount } from '../../../app/notebook/useMistakeCount';
import TextButton from '../../../components/controls/TextButton';
import Row from '../../../components/layout/Row';
import ChoiceSheet from '../../../components/sheets/ChoiceSheet';
import { useSheet } from '../../../components/sheets/useSheet';
import Text from '../../../components/Text';
import type { MistakeFilter, MistakeSort } from '../../../domain/mistake';
import { formatCount } from '../../../lib/format';
import { spacing } from '../../../styles/theme';

const SORT_NAMES: Record<MistakeSort, string> = { newest: 'Newest', nextReview: 'Next review' };
const SORT_CHOICES = (['newest', 'nextReview'] as const).map((id) => ({
  id,
  name: SORT_NAMES[id],
}));

type ResultsHeaderProps = {
  filter: MistakeFilter;
  isCorrected: boolean;
  sort: MistakeSort;
  onSortChange(sort: MistakeSort): void;
};

export default function ResultsHeader({
  filter,
  isCorrected,
  sort,
  onSortChange,
}: ResultsHeaderProps): ReactElement {
  const mistakeCount = useMistakeCount(filter);
  const sortSheet = useSheet();
  const countText = mistakeCount === undefined ? '' : formatCount(mistakeCount, 'mistake');

  return (
    <Row style={styles.header}>
      <Text aria-live="polite" variant="caption" color="secondaryLabel" style={styles.summary}>
        {isCorrected ? `Showing results for “${filter.searchQuery}”` : countText}
      </Text>
      <TextButton
        label={SORT_NAMES[sort]}
        variant="caption"
        color="secondaryLabel"
        trailingIcon={ChevronDown}
        onPress={sortSheet.open}
      />
      <ChoiceSheet
        title="Sort by"
        choices={SORT_CHOICES}
        selectedId={sort}
        onSelect={onSortChange}
        {...sortSheet.props}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg },
  summary: { flex: 1 },
});
