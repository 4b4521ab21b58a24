import { Camera as CameraModule, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from './camera';

export const expoCamera: Camera = {
  hasPermission: async () => (await CameraModule.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await CameraModule.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};

function Viewfinder({ ref, isFlashOn, onReady, onUnavailable }: ViewfinderProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await viewRef.current?.takePictureAsync({ quality: 0.9 });
      if (!photo) throw new Error('takePictureAsync returned no photo');
      return { uri: photo.uri };
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      flash={isFlashOn ? 'on' : 'off'}
      onCameraReady={onReady}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
