import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import { useForegroundListener } from '../../../app/core/useForegroundListener';

type ViewfinderStatus = 'starting' | 'ready' | 'unavailable';

type CameraStatus = {
  status: ViewfinderStatus | 'requestingPermission' | 'denied';
  onReady(): void;
  onUnavailable(): void;
  retry(): void;
};

/** Asks for the permission, and checks it again after a visit to the system settings. */
export function useCameraStatus(): CameraStatus {
  const { camera, crashReporter } = useServices();
  const [isPermitted, setIsPermitted] = useState<boolean | null>(null);
  const [viewfinderStatus, setViewfinderStatus] = useState<ViewfinderStatus>('starting');
  const resetViewfinder = useCallback(() => setViewfinderStatus('starting'), []);

  useEffect(() => {
    camera.requestPermission().then(setIsPermitted, () => setIsPermitted(false));
  }, [camera]);

  useForegroundListener(() => {
    if (isPermitted === false) {
      camera.hasPermission().then(setIsPermitted, crashReporter.reportError);
    }
  });

  // The viewfinder unmounts when the screen loses focus, and has to start again.
  useFocusEffect(useCallback(() => resetViewfinder, [resetViewfinder]));

  const permissionStatus = isPermitted === null ? 'requestingPermission' : 'denied';
  return {
    status: isPermitted ? viewfinderStatus : permissionStatus,
    onReady: () => setViewfinderStatus((status) => (status === 'starting' ? 'ready' : status)),
    onUnavailable: () => setViewfinderStatus('unavailable'),
    retry: resetViewfinder,
  };
}
