import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PermissionGate } from '@/features/library';
import type { CameraSettings } from '@/lib/adapters/camera';
import { Button } from '@/shared/components/Button';
import { strings } from '@/shared/constants/strings';

import type { CaptureMutation } from '../hooks/useCameraCapture';
import type { CameraCapture } from '../types';
import { CameraFrame } from './CameraFrame';
import { LiveCamera } from './LiveCamera';

const texts = strings.importing.camera;

interface CameraPaneProps {
  capture: CaptureMutation;
  onAccept: (capture: CameraCapture) => void;
}

export function CameraPane({ capture, onAccept }: CameraPaneProps): ReactNode {
  const [settings, setSettings] = useState<CameraSettings>({ facing: 'back', flashMode: 'off' });
  const photo = capture.data;
  if (!photo) {
    return (
      <PermissionGate
        adapterName="camera"
        texts={texts.permission}
        requestIcon={Camera}
        deniedIcon={CameraOff}
      >
        <LiveCamera
          settings={settings}
          isCapturing={capture.isPending}
          onSettingsChange={setSettings}
          onShutterPress={capture.mutate}
        />
      </PermissionGate>
    );
  }

  const controls = (
    <>
      <Button
        label={texts.retake}
        variant="secondary"
        onPress={capture.reset}
        style={styles.button}
      />
      <Button label={texts.acceptPhoto} onPress={() => onAccept(photo)} style={styles.button} />
    </>
  );
  return (
    <CameraFrame controls={controls}>
      <Image
        source={{ uri: photo.uri }}
        alt={texts.capturedPhoto}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
