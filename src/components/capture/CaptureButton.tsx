import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePendingPhoto } from '../../app/capture/usePendingPhoto';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { durations, radii, spacing } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import { useSheet } from '../sheets/useSheet';
import { useToastStackHeight } from '../toasts/toastLayout';
import PhotoSourceSheet from './PhotoSourceSheet';

const BUTTON_SIZE = 60;

/** The floating "+". Render it last in a tab's `Screen`. It rises above any toasts. */
export default function CaptureButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const sheet = useSheet();
  const toastOffset = useToastStackHeight((height) => (height > 0 ? height + spacing.sm : 0));
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-toastOffset, { duration: durations.medium }) }],
  }));
  usePendingPhoto();

  return (
    <Animated.View style={[styles.container, position]}>
      <Touchable aria-label="Add a mistake" onPress={sheet.open} style={styles.button}>
        <Icon icon={Plus} size={28} color="onAccent" />
      </Touchable>
      <PhotoSourceSheet
        title="Capture a mistake"
        extraRows={[
          {
            icon: Keyboard,
            title: 'Type it',
            onPress: () => navigation.navigate('EditMistake', {}),
          },
        ]}
        {...sheet.props}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.illustration}66`,
  },
}));
