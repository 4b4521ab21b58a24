import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDatabaseQuery } from '../../app/data/useDatabaseQuery';
import IconButton from '../../components/controls/IconButton';
import SegmentedControl from '../../components/controls/SegmentedControl';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import Sheet from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/useSheet';
import QueryContent from '../../components/states/QueryContent';
import { type CountedLabel, listCountedLabels } from '../../database/labels/labelQueries';
import { type LabelKind, selectLabelColor } from '../../domain/labels';
import { spacing } from '../../styles/theme';
import DeleteLabelSheet from './components/DeleteLabelSheet';
import LabelForm from './components/LabelForm';
import LabelList from './components/LabelList';

const KIND_CHOICES = [
  { id: 'subject', name: 'Subjects' },
  { id: 'tag', name: 'Tags' },
] as const;

export default function LabelsScreen(): ReactElement {
  const [kind, setKind] = useState<LabelKind>('subject');
  const [editedLabel, setEditedLabel] = useState<CountedLabel | null>(null);
  const formSheet = useSheet();
  const deleteSheet = useSheet();
  const labelsQuery = useDatabaseQuery(['countedLabels', kind], (reader) =>
    listCountedLabels(reader, kind),
  );
  const usedColors = labelsQuery.data?.map((label) => label.color) ?? [];

  function openForm(label: CountedLabel | null): void {
    setEditedLabel(label);
    formSheet.open();
  }

  function handleDeleteRequest(): void {
    formSheet.close();
    deleteSheet.open();
  }

  return (
    <Screen>
      <ScreenHeader
        title="Subjects & tags"
        trailing={<IconButton icon={Plus} label={`New ${kind}`} onPress={() => openForm(null)} />}
      />
      <View style={styles.kindControl}>
        <SegmentedControl
          label="Show"
          choices={KIND_CHOICES}
          selectedId={kind}
          onSelect={setKind}
        />
      </View>
      <QueryContent query={labelsQuery}>
        {(labels) => <LabelList kind={kind} labels={labels} onSelect={openForm} />}
      </QueryContent>
      <Sheet title={`${editedLabel ? 'Edit' : 'New'} ${kind}`} {...formSheet.props}>
        <LabelForm
          kind={kind}
          label={editedLabel}
          defaultColor={selectLabelColor(usedColors)}
          onSaved={formSheet.close}
          onDeleteRequest={handleDeleteRequest}
        />
      </Sheet>
      {editedLabel && (
        <DeleteLabelSheet
          key={editedLabel.id}
          kind={kind}
          label={editedLabel}
          {...deleteSheet.props}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  kindControl: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
