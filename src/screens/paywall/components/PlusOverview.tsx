import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import RowContent from '../../../components/layout/RowContent';
import RowGroup from '../../../components/layout/RowGroup';
import Mascot from '../../../components/mascot/Mascot';
import Text from '../../../components/Text';

const FEATURES = [
  { icon: Sparkles, title: 'AI analysis', subtitle: 'The cause and a worked solution' },
  { icon: Target, title: 'Weak-point summaries', subtitle: 'What to study first' },
  { icon: Waypoints, title: 'Knowledge graph', subtitle: 'How your mistakes connect' },
  { icon: Printer, title: 'Export', subtitle: 'PDF, Markdown and practice sheets' },
  { icon: RefreshCw, title: 'Sync', subtitle: 'The same notebook on every device' },
];

type PlusOverviewProps = {
  subtitle?: string;
  /** Shown above the features. */
  children?: ReactNode;
};

export default function PlusOverview({
  subtitle = 'Find out why, and stop repeating it.',
  children,
}: PlusOverviewProps): ReactElement {
  return (
    <>
      <View style={styles.hero}>
        <Mascot mood="success" size={116} />
        <Text role="heading" variant="largeTitle" align="center">
          Errata Plus
        </Text>
        <Text color="secondaryLabel" align="center">
          {subtitle}
        </Text>
      </View>
      {children}
      <RowGroup>
        {FEATURES.map((feature) => (
          <RowContent key={feature.title} {...feature} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center' } });
