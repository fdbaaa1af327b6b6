import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clampValue } from '@/lib/clampValue';
import { getPositionAtOffset, type MapCamera } from '@/lib/map/projection';
import { useAdapters } from '@/lib/runtime';
import { IconButton } from '@/shared/components/IconButton';
import { strings } from '@/shared/constants/strings';
import { radius } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { BUILDING_ZOOM } from '../constants';

const PAN_STEP_PX = 40;
const ZOOM_STEP = 1.5;
const PAN_BUTTONS = [
  { direction: 'west', icon: ArrowLeft, offset: { x: -PAN_STEP_PX, y: 0 } },
  { direction: 'north', icon: ArrowUp, offset: { x: 0, y: -PAN_STEP_PX } },
  { direction: 'south', icon: ArrowDown, offset: { x: 0, y: PAN_STEP_PX } },
  { direction: 'east', icon: ArrowRight, offset: { x: PAN_STEP_PX, y: 0 } },
] as const;

interface PickerControlsProps {
  camera: MapCamera;
  onChange: (camera: MapCamera) => void;
}

/** Pans and zooms without gestures. */
export function PickerControls({ camera, onChange }: PickerControlsProps): ReactNode {
  const styles = useStyles();
  const { minZoom } = useAdapters().maps;
  const texts = strings.map.picker;

  function changeZoom(step: number): void {
    onChange({ ...camera, zoom: clampValue(camera.zoom + step, minZoom, BUILDING_ZOOM) });
  }

  return (
    <View style={styles.controls}>
      <View style={styles.group}>
        {PAN_BUTTONS.map(({ direction, icon, offset }) => (
          <IconButton
            key={direction}
            icon={icon}
            label={texts[direction]}
            onPress={() => onChange({ ...camera, center: getPositionAtOffset(camera, offset) })}
          />
        ))}
      </View>
      <View style={styles.group}>
        <IconButton
          icon={Minus}
          label={texts.zoomOut}
          disabled={camera.zoom <= minZoom}
          onPress={() => changeZoom(-ZOOM_STEP)}
        />
        <IconButton
          icon={Plus}
          label={texts.zoomIn}
          disabled={camera.zoom >= BUILDING_ZOOM}
          onPress={() => changeZoom(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
  group: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
