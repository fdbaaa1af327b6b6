import { Image } from 'expo-image';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraSettings, ViewfinderProps } from '@/lib/adapters/camera';

import { drawCameraScene } from './cameraScene';
import { createFakePermission, type FakePermission } from './permission';

export interface FakeCamera extends Camera {
  permission: FakePermission;
  /** The settings of each photo taken. */
  captures: CameraSettings[];
  /** When false, a viewfinder fails to start. */
  isAvailable: boolean;
}

interface FakeViewfinderProps extends ViewfinderProps {
  camera: FakeCamera;
}

function FakeViewfinder({
  camera,
  ref,
  facing,
  flashMode,
  onReady,
  onError,
}: FakeViewfinderProps): ReactNode {
  const sceneUri = useMemo(() => drawCameraScene(facing), [facing]);
  const reportStart = useEffectEvent(() => (camera.isAvailable ? onReady() : onError()));
  useEffect(() => reportStart(), []);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      camera.captures.push({ facing, flashMode });
      return sceneUri;
    },
  }));
  return <Image source={{ uri: sceneUri }} style={StyleSheet.absoluteFill} />;
}

export function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = {
    permission: createFakePermission(),
    captures: [],
    isAvailable: true,
    Viewfinder: (props) => <FakeViewfinder camera={camera} {...props} />,
  };
  return camera;
}
