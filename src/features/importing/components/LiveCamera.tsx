import CameraOff from 'lucide-react-native/icons/camera-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import type { CameraSettings, FlashMode, ViewfinderHandle } from '@/lib/adapters/camera';
import { useAdapters } from '@/lib/runtime';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { Icon } from '@/shared/components/Icon';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, sizes, spacing } from '@/shared/constants/theme';
import { usePermission } from '@/shared/hooks/usePermission';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { playSelectionHaptic } from '@/shared/utils/haptics';

import { CameraFrame } from './CameraFrame';

const texts = strings.importing.camera;
const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { off: 'auto', auto: 'on', on: 'off' };

interface CameraOptionProps {
  label: string;
  icon: ReactNode;
  onPress: () => void;
}

function CameraOption({ label, icon, onPress }: CameraOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.option}>
      {icon}
      <Text
        variant="captionStrong"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface LiveCameraProps {
  settings: CameraSettings;
  isCapturing: boolean;
  onSettingsChange: (settings: CameraSettings) => void;
  onShutterPress: (viewfinder: ViewfinderHandle) => void;
}

export function LiveCamera({
  settings: { facing, flashMode },
  isCapturing,
  onSettingsChange,
  onShutterPress,
}: LiveCameraProps): ReactNode {
  const styles = useStyles();
  const { camera, location } = useAdapters();
  const locationPermission = usePermission('location', location.permission);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  function pressShutter(): void {
    playSelectionHaptic();
    if (viewfinderRef.current) onShutterPress(viewfinderRef.current);
  }

  if (status === 'failed') {
    return (
      <ScrollArea>
        <EmptyState
          icon={CameraOff}
          title={texts.unavailableTitle}
          message={texts.unavailableMessage}
        >
          <Button label={strings.common.tryAgain} onPress={() => setStatus('starting')} />
        </EmptyState>
      </ScrollArea>
    );
  }

  const controls = (
    <>
      <CameraOption
        label={texts.flashModes[flashMode]}
        icon={
          <Icon icon={flashMode === 'off' ? ZapOff : Zap} size={24} isFilled={flashMode === 'on'} />
        }
        onPress={() => onSettingsChange({ facing, flashMode: NEXT_FLASH_MODES[flashMode] })}
      />
      <Touchable
        aria-label={texts.takePhoto}
        disabled={status !== 'ready' || isCapturing}
        onPress={pressShutter}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <CameraOption
        label={texts.flip}
        icon={<Icon icon={SwitchCamera} size={24} />}
        onPress={() =>
          onSettingsChange({ facing: facing === 'back' ? 'front' : 'back', flashMode })
        }
      />
    </>
  );
  return (
    <CameraFrame controls={controls}>
      <camera.Viewfinder
        ref={viewfinderRef}
        facing={facing}
        flashMode={flashMode}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
      />
      {locationPermission.status === 'undetermined' && (
        <Chip label={texts.addLocation} isFloating onPress={locationPermission.request} />
      )}
    </CameraFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
  },
  shutterRing: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  shutter: { width: 60, height: 60, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
