import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ChipRow from '../../../components/controls/ChipRow';
import ChoiceChips from '../../../components/controls/ChoiceChips';
import Field from '../../../components/controls/Field';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import Text from '../../../components/Text';
import { spacing } from '../../../styles/theme';
import { type ExportScope, getScopeLabel, type LabelsByKind } from '../logic/exportScope';

const KIND_CHOICES = [
  { id: 'all', name: 'All' },
  { id: 'subject', name: 'Subject' },
  { id: 'tag', name: 'Tag' },
] as const;

type ScopeFieldProps = {
  scope: ExportScope;
  labels: LabelsByKind;
  onChange(scope: ExportScope): void;
};

export default function ScopeField({ scope, labels, onChange }: ScopeFieldProps): ReactElement {
  return (
    <Field label="What to export">
      <SegmentedControl
        label="What to export"
        choices={KIND_CHOICES}
        selectedId={scope.kind}
        onSelect={(kind) => onChange({ ...scope, kind })}
      />
      {scope.kind !== 'all' && (
        // The key resets the scroll position of the chips.
        <View key={scope.kind} style={styles.labels}>
          {labels[scope.kind].length > 0 ? (
            <ChipRow>
              <ChoiceChips
                choices={labels[scope.kind]}
                selectedId={getScopeLabel(scope, labels)?.id}
                onSelect={(labelId) => onChange({ ...scope, labelId })}
              />
            </ChipRow>
          ) : (
            <Text color="secondaryLabel">You have no {scope.kind}s yet.</Text>
          )}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ labels: { marginTop: spacing.sm } });
