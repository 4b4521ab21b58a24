import { useIsFocused } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhotoPicker } from '../../app/capture/usePhotoPicker';
import { useServices } from '../../app/core/servicesContext';
import BackButton from '../../components/controls/BackButton';
import IconButton from '../../components/controls/IconButton';
import DarkScreen from '../../components/layout/DarkScreen';
import Row from '../../components/layout/Row';
import ScreenFooter from '../../components/layout/ScreenFooter';
import ScreenHeader from '../../components/layout/ScreenHeader';
import Text from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import type { ViewfinderHandle } from '../../services/camera/camera';
import { spacing } from '../../styles/theme';
import CameraAction from './components/CameraAction';
import CameraFailure from './components/CameraFailure';
import CornerGuides from './components/CornerGuides';
import ShutterButton from './components/ShutterButton';
import { useCameraStatus } from './hooks/useCameraStatus';
import { useTakePhoto } from './hooks/useTakePhoto';

const FIELD_HINTS = {
  image: 'Photograph the problem',
  answerImage: 'Photograph the correct answer',
};

export default function CameraScreen({ navigation, route }: ScreenProps<'Camera'>): ReactElement {
  const { field } = route.params;
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { status, retry, ...viewfinderHandlers } = useCameraStatus();
  const { mutate: takePhoto, isPending } = useTakePhoto(field);
  const pickPhoto = usePhotoPicker(field);
  const hasFailed = status === 'denied' || status === 'unavailable';

  const flashButton = (
    <IconButton
      icon={isFlashOn ? Zap : ZapOff}
      label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
      variant={isFlashOn ? 'active' : 'raised'}
      onPress={() => setIsFlashOn(!isFlashOn)}
    />
  );

  return (
    <DarkScreen>
      <ScreenHeader
        title="Capture"
        leading={<BackButton variant="close" />}
        trailing={!hasFailed && flashButton}
      />
      {hasFailed ? (
        <CameraFailure reason={status} onRetry={retry} />
      ) : (
        <View style={styles.viewfinder}>
          {isFocused && status !== 'requestingPermission' && (
            <camera.Viewfinder ref={viewfinderRef} isFlashOn={isFlashOn} {...viewfinderHandlers} />
          )}
          <CornerGuides />
        </View>
      )}
      <ScreenFooter style={styles.footer}>
        {!hasFailed && (
          <Text variant="caption" color="secondaryLabel" align="center">
            {field ? FIELD_HINTS[field] : 'One problem or a whole page'}
          </Text>
        )}
        <Row>
          <View style={styles.side}>
            <CameraAction icon={Images} label="Photos" onPress={pickPhoto} />
          </View>
          {!hasFailed && (
            <ShutterButton
              isDisabled={status !== 'ready' || isPending}
              onPress={() => viewfinderRef.current && takePhoto(viewfinderRef.current)}
            />
          )}
          <View style={styles.side}>
            {!field && (
              <CameraAction
                icon={Keyboard}
                label="Type it"
                onPress={() => navigation.replace('EditMistake', {})}
              />
            )}
          </View>
        </Row>
      </ScreenFooter>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  footer: { gap: spacing.xl },
  side: { flex: 1, alignItems: 'center' },
});
