import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView, PermissionStatus } from 'expo-camera';
import { createRef } from 'react';

import type { ViewfinderHandle } from './camera';
import { expoCamera } from './expoCamera';

const GRANTED = {
  status: PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
} as const;
const DENIED = { ...GRANTED, status: PermissionStatus.DENIED, granted: false };

function renderViewfinder(isFlashOn = false) {
  const props = {
    ref: createRef<ViewfinderHandle>(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(<expoCamera.Viewfinder isFlashOn={isFlashOn} {...props} />);
  return { ...props, viewProps: screen.UNSAFE_getByType(CameraView).props };
}

test('reports a denied request', async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(DENIED);

  expect(await expoCamera.requestPermission()).toBe(false);
});

test('reads a granted permission', async () => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(GRANTED);

  expect(await expoCamera.hasPermission()).toBe(true);
});

test('turns on the flash of the back camera', () => {
  expect(renderViewfinder(true).viewProps).toMatchObject({ facing: 'back', flash: 'on' });
});

test('reports a mount error as unavailable', () => {
  const { viewProps, onUnavailable } = renderViewfinder();

  viewProps.onMountError({ message: 'Camera component could not be rendered' });

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('returns the file of a photo', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({
    uri: 'file:///cache/Camera/a.jpg',
    width: 3024,
    height: 4032,
    format: 'jpg',
  });

  expect(await renderViewfinder().ref.current!.takePhoto()).toEqual({
    uri: 'file:///cache/Camera/a.jpg',
  });
});

test('rejects when takePictureAsync fails', async () => {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockRejectedValue(new Error('Camera is not ready yet'));

  await expect(renderViewfinder().ref.current!.takePhoto()).rejects.toThrow('not ready');
});
