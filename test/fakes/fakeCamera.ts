import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { PhotoAsset } from '../../src/domain/capture/capture';
import type { ViewfinderProps } from '../../src/services/camera/camera';

export function createFakeCamera(createFile: () => PhotoAsset) {
  const state = { isPermitted: true, isAvailable: true };
  const takePhoto = jest.fn(async () => createFile());

  function Viewfinder({ ref, onReady, onUnavailable }: ViewfinderProps) {
    const handleMount = useEffectEvent(state.isAvailable ? onReady : onUnavailable);
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => handleMount(), []);
    return null;
  }

  return {
    state,
    takePhoto,
    hasPermission: async () => state.isPermitted,
    requestPermission: async () => state.isPermitted,
    Viewfinder,
  };
}
