import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/controls/Button';
import RowContent from '../../../components/layout/RowContent';
import RowGroup from '../../../components/layout/RowGroup';
import ScreenBody from '../../../components/layout/ScreenBody';
import ScreenFooter from '../../../components/layout/ScreenFooter';
import Text from '../../../components/Text';
import { spacing } from '../../../styles/theme';
import LockedIllustration from './LockedIllustration';

export default function LockedInsights(): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <ScreenBody contentContainerStyle={styles.content}>
        <LockedIllustration />
        <View style={styles.introduction}>
          <Text role="heading" variant="title" align="center">
            See the pattern in your mistakes
          </Text>
          <Text color="secondaryLabel" align="center">
            Insights are part of Errata Plus.
          </Text>
        </View>
        <RowGroup>
          <RowContent
            icon={Target}
            title="Weak points"
            subtitle="Your five weakest topics and tags"
          />
          <RowContent
            icon={Waypoints}
            title="Knowledge graph"
            subtitle="How your mistakes connect"
          />
          <RowContent icon={Sparkles} title="AI summary" subtitle="What to study first" />
          <RowContent icon={ChartPie} title="Charts" subtitle="By subject and by error type" />
        </RowGroup>
      </ScreenBody>
      <ScreenFooter style={styles.footer}>
        <Button
          icon={LockOpen}
          label="Unlock Insights"
          onPress={() => navigation.navigate('Paywall')}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg },
  introduction: { gap: spacing.xs },
  // The tab bar already clears the home indicator.
  footer: { paddingBottom: spacing.lg },
});
