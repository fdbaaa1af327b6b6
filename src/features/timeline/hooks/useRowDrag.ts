import { useCallback, useMemo, useReducer, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { ReorderableListProps } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/shared/utils/haptics';

import { useTopBarHeight } from './useTopBarHeight';

export const LONG_PRESS_DELAY_MS = 400;
// An active pan cancels the row's press, so it must activate after the long press has fired.
const PAN_ACTIVATION_DELAY_MS = LONG_PRESS_DELAY_MS + 50;

interface RowDrag {
  isDragging: boolean;
  /** Undoes a drop that changes no data. The list clears its cells' offsets only on a render. */
  resetCells: () => void;
  listProps: Pick<
    ReorderableListProps<unknown>,
    | 'panGesture'
    | 'onDragStart'
    | 'onDragEnd'
    | 'shouldUpdateActiveItem'
    | 'cellAnimations'
    | 'extraData'
    | 'autoscrollThresholdOffset'
  >;
}

// The dragged row stays opaque; the list's default would show the rows beneath it.
const CELL_ANIMATIONS = { opacity: 1 };

/** Configures a ReorderableList so that dragging leaves scrolling and the back swipe intact. */
export function useRowDrag(isEnabled: boolean): RowDrag {
  const topBarHeight = useTopBarHeight();
  const [isDragging, setIsDragging] = useState(false);
  const [resetCount, resetCells] = useReducer((count: number) => count + 1, 0);

  const panGesture = useMemo(
    () => Gesture.Pan().enabled(isEnabled).activateAfterLongPress(PAN_ACTIVATION_DELAY_MS),
    [isEnabled],
  );

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
    scheduleOnRN(playSelectionHaptic);
  }, []);

  const onDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
    scheduleOnRN(playSelectionHaptic);
  }, []);

  return {
    isDragging,
    resetCells,
    listProps: {
      panGesture,
      onDragStart,
      onDragEnd,
      shouldUpdateActiveItem: true,
      cellAnimations: CELL_ANIMATIONS,
      extraData: resetCount,
      autoscrollThresholdOffset: { start: topBarHeight },
    },
  };
}
