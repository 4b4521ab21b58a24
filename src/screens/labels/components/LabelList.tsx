import type { ReactElement } from 'react';

import ColorDot from '../../../components/ColorDot';
import ListRow from '../../../components/controls/ListRow';
import RowGroup from '../../../components/layout/RowGroup';
import ScreenBody from '../../../components/layout/ScreenBody';
import EmptyState from '../../../components/states/EmptyState';
import type { CountedLabel } from '../../../database/labels/labelQueries';
import type { LabelKind } from '../../../domain/labels';

const EMPTY_HINTS: Record<LabelKind, string> = {
  subject: 'Each mistake belongs to one subject, such as Math or History.',
  tag: 'Tags group mistakes across subjects, by topic or by exam.',
};

type LabelListProps = {
  kind: LabelKind;
  labels: CountedLabel[];
  onSelect(label: CountedLabel): void;
};

export default function LabelList({ kind, labels, onSelect }: LabelListProps): ReactElement {
  return (
    <ScreenBody>
      {labels.length === 0 ? (
        <EmptyState message={`No ${kind}s yet — tap + to add one.`} hint={EMPTY_HINTS[kind]} />
      ) : (
        <RowGroup>
          {labels.map((label) => (
            <ListRow
              key={label.id}
              title={label.name}
              value={String(label.mistakeCount)}
              leading={<ColorDot color={label.color} size={22} />}
              onPress={() => onSelect(label)}
            />
          ))}
        </RowGroup>
      )}
    </ScreenBody>
  );
}
