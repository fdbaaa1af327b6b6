import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../camera';
import { createNativePermission } from './permission';

function Viewfinder({ ref, facing, flashMode, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto requires a mounted CameraView');
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      // A front camera has no flash unit, so the screen gives the light.
      flash={facing === 'front' && flashMode === 'on' ? 'screen' : flashMode}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createNativeCamera(): Camera {
  return {
    permission: createNativePermission({
      get: ExpoCamera.getCameraPermissionsAsync,
      request: ExpoCamera.requestCameraPermissionsAsync,
    }),
    Viewfinder,
  };
}
