import { type ReactElement, useEffect } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { dismissToast, type Toast } from '../../app/toasts/toastStore';
import { UNDO_PERIOD_MS } from '../../domain/mistake';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { durations, radii, sizes, spacing } from '../../styles/theme';
import TextButton from '../controls/TextButton';
import { useAnnouncement } from '../states/useAnnouncement';
import Text from '../Text';

export default function ToastView({
  toast: { id, message, action },
}: {
  toast: Toast;
}): ReactElement {
  const styles = useStyles();

  useAnnouncement(message);
  useEffect(() => {
    const timeout = setTimeout(() => dismissToast(id), UNDO_PERIOD_MS);
    return () => clearTimeout(timeout);
  }, [id, message]);

  function handleActionPress(): void {
    dismissToast(id);
    action?.onPress();
  }

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(durations.short)}
      style={styles.toast}
    >
      <Text style={styles.message}>{message}</Text>
      {action && <TextButton label={action.label} onPress={handleActionPress} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: sizes.toast,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.separator,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
