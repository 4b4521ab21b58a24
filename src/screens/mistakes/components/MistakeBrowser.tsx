import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import Row from '../../../components/layout/Row';
import { useSheet } from '../../../components/sheets/useSheet';
import InlineError from '../../../components/states/InlineError';
import { MAX_SEARCH_QUERY_LENGTH } from '../../../domain/search';
import { spacing } from '../../../styles/theme';
import { useListFilter } from '../hooks/useListFilter';
import FilterChips from './FilterChips';
import FilterSheet from './FilterSheet';
import MistakeResults from './MistakeResults';
import SearchField from './SearchField';

/** The search field and the filters, above the mistakes that match them. */
export default function MistakeBrowser(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useListFilter();
  const filterSheet = useSheet();

  // The field updates at once, and the results follow in an interruptible render.
  const searchQuery = useDeferredValue(searchText.trim());
  const resultFilter = useMemo(() => ({ ...filter, searchQuery }), [filter, searchQuery]);
  const isQueryTooLong = searchQuery.length > MAX_SEARCH_QUERY_LENGTH;

  const handleClear = useCallback(() => {
    setSearchText('');
    setFilter({});
  }, [setFilter]);

  return (
    <>
      <View style={styles.controls}>
        <Row>
          <SearchField value={searchText} onChange={setSearchText} />
          <IconButton
            icon={SlidersHorizontal}
            label="Filters"
            variant={filter.status || filter.tagId ? 'active' : 'raised'}
            onPress={filterSheet.open}
          />
        </Row>
        {isQueryTooLong && (
          <InlineError message={`Search with ${MAX_SEARCH_QUERY_LENGTH} characters or fewer`} />
        )}
        <FilterChips filter={filter} onChange={setFilter} />
      </View>
      {!isQueryTooLong && <MistakeResults filter={resultFilter} onClearFilter={handleClear} />}
      <FilterSheet filter={filter} onChange={setFilter} {...filterSheet.props} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
