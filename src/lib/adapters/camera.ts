import type { ComponentType, Ref } from 'react';

import type { Permission } from './permission';

export type CameraFacing = 'back' | 'front';
export type FlashMode = 'off' | 'auto' | 'on';

export interface ViewfinderHandle {
  /** Writes a JPEG to a temporary file and returns its URI. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraSettings {
  facing: CameraFacing;
  flashMode: FlashMode;
}

export interface ViewfinderProps extends CameraSettings {
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  /** The camera did not start, for example because another app holds it. */
  onError: () => void;
}

export interface Camera {
  permission: Permission;
  /** The live preview. It fills its parent, and holds the camera while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
