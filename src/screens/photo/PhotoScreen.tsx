import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import BackButton from '../../components/controls/BackButton';
import DarkScreen from '../../components/layout/DarkScreen';
import ScreenFooter from '../../components/layout/ScreenFooter';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useLayoutSize } from '../../components/layout/useLayoutSize';
import Text from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import ZoomablePhoto from './components/ZoomablePhoto';

export default function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactElement {
  const [bounds, handleLayout] = useLayoutSize();

  return (
    <DarkScreen>
      <ScreenHeader title="Photo" leading={<BackButton variant="close" />} />
      <View onLayout={handleLayout} style={styles.stage}>
        {bounds && <ZoomablePhoto bounds={bounds} {...route.params} />}
      </View>
      <ScreenFooter>
        <Text variant="caption" color="secondaryLabel" align="center">
          Pinch or double-tap to zoom
        </Text>
      </ScreenFooter>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
