import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import SegmentedControl from '../../../components/controls/SegmentedControl';
import WeakPointRow from '../../../components/insights/WeakPointRow';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import Text from '../../../components/Text';
import type { WeakPoint, WeakTag } from '../../../domain/weakness';

const KIND_CHOICES = [
  { id: 'knowledgePoint', name: 'Topics' },
  { id: 'tag', name: 'Tags' },
] as const;

type WeakPointKind = (typeof KIND_CHOICES)[number]['id'];

const EMPTY_MESSAGES: Record<WeakPointKind, string> = {
  knowledgePoint: 'No topics yet. Open a mistake and analyze it to find the topics behind it.',
  tag: 'No tags yet. Tag your mistakes to see which ones need the most work.',
};

type WeakPointsCardProps = { points: WeakPoint[]; tags: WeakTag[] };

export default function WeakPointsCard({ points, tags }: WeakPointsCardProps): ReactElement {
  const [selectedKind, setSelectedKind] = useState<WeakPointKind>();
  const hasOnlyTags = points.length === 0 && tags.length > 0;
  const kind = selectedKind ?? (hasOnlyTags ? 'tag' : 'knowledgePoint');
  const rows =
    kind === 'tag'
      ? tags.map((tag) => <WeakPointRow key={tag.id} point={tag} filter={{ tagId: tag.id }} />)
      : points.map((point) => (
          <WeakPointRow key={point.name} point={point} filter={{ knowledgePoint: point.name }} />
        ));

  return (
    <Card>
      <Row style={styles.header}>
        <Text role="heading" variant="headline" style={styles.title}>
          Weak points
        </Text>
        <View style={styles.kindControl}>
          <SegmentedControl
            label="Weak points by"
            choices={KIND_CHOICES}
            selectedId={kind}
            onSelect={setSelectedKind}
          />
        </View>
      </Row>
      {rows.length === 0 ? (
        <Text color="secondaryLabel">{EMPTY_MESSAGES[kind]}</Text>
      ) : (
        <>
          <View>{rows}</View>
          <Text variant="caption" color="secondaryLabel">
            Weakness drops each time you remember.
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap' },
  title: { flexGrow: 3 },
  kindControl: { flexGrow: 1, flexBasis: 140 },
});
