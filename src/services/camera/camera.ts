import type { ComponentType, Ref } from 'react';

import type { PhotoAsset } from '../../domain/capture/capture';

export type ViewfinderHandle = { takePhoto(): Promise<PhotoAsset> };

export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  isFlashOn: boolean;
  /** `takePhoto` must not be called before this. */
  onReady(): void;
  /** The device has no camera, or the camera could not start. */
  onUnavailable(): void;
};

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Prompts when the system still allows it. Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** The live preview. It fills its parent, and only one may be mounted at a time. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
