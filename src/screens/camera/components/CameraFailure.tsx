import type { ReactElement } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import Button from '../../../components/controls/Button';
import StatusMessage from '../../../components/states/StatusMessage';

type CameraFailureProps = { reason: 'denied' | 'unavailable'; onRetry(): void };

export default function CameraFailure({ reason, onRetry }: CameraFailureProps): ReactElement {
  const { linking } = useServices();

  return reason === 'denied' ? (
    <StatusMessage
      mood="idle"
      title="Camera access is off"
      message="Errata needs the camera to photograph the problems you got wrong. You can allow it in your device’s settings."
    >
      <Button label="Open settings" onPress={linking.openSystemSettings} />
    </StatusMessage>
  ) : (
    <StatusMessage
      mood="error"
      title="The camera isn’t available"
      message="Another app may be using it. Try again, or choose a photo you already have."
    >
      <Button label="Try again" onPress={onRetry} />
    </StatusMessage>
  );
}
