import type { ReactElement } from 'react';
import { ScrollView, Text, View } from 'react-native';

import Touchable from '../../src/components/controls/Touchable';
import { createThemedStyles } from '../../src/styles/createThemedStyles';
import type { DevAction, DevSection } from '../devEnvironment';

type DevPanelProps = {
  sections: DevSection[];
  isBusy: boolean;
  errorMessage: string | null;
  onAction(action: DevAction): void;
};

export default function DevPanel({
  sections,
  isBusy,
  errorMessage,
  onAction,
}: DevPanelProps): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      role="complementary"
      aria-label="Dev panel"
      aria-busy={isBusy}
      contentContainerStyle={styles.panel}
    >
      <Text style={styles.heading}>Dev panel</Text>
      {errorMessage !== null && (
        <Text role="alert" style={styles.error}>
          {errorMessage}
        </Text>
      )}
      {sections.map(({ title, getStatus, actions }) => (
        <View key={title} style={styles.section}>
          <Text style={styles.title}>{getStatus ? `${title}: ${getStatus()}` : title}</Text>
          {actions.map((action) => (
            <Touchable
              key={action.label}
              disabled={isBusy}
              onPress={() => onAction(action)}
              style={styles.button}
            >
              <Text style={styles.label}>{action.label}</Text>
            </Touchable>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: 16 },
  heading: { fontSize: 18, fontWeight: '700', color: colors.label },
  error: { color: colors.negative },
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', fontSize: 13, fontWeight: '600', color: colors.secondaryLabel },
  button: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 8,
    backgroundColor: colors.card,
  },
  label: { fontSize: 13, color: colors.label },
}));
