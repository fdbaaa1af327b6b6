import { type ComponentType, memo, type ReactNode } from 'react';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import type { JournalSpot } from '@/lib/journal/types';
import { Photo } from '@/shared/components/Photo';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, shadows, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { LONG_PRESS_DELAY_MS } from '../hooks/useRowDrag';
import type { TimelineEditing } from '../types';
import { SelectionMark } from './SelectionMark';
import { SpotRowText } from './SpotRowText';

export const THUMBNAIL_SIZE = 104;
const ROW_PADDING = 6;
const MOVE_UP_ACTION = { name: 'moveUp', label: strings.trips.order.moveUp };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: strings.trips.order.moveDown };

interface SpotRowProps<RowSpot extends JournalSpot> {
  spot: RowSpot;
  timeZone: string;
  Badge?: ComponentType<{ spot: RowSpot }>;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onPress: (spotId: string) => void;
  onToggle?: TimelineEditing['onToggleSpots'];
  onMove?: TimelineEditing['onMoveSpot'];
}

function BaseSpotRow<RowSpot extends JournalSpot>({
  spot,
  timeZone,
  Badge,
  isSelected,
  canMoveUp,
  canMoveDown,
  onPress,
  onToggle,
  onMove,
}: SpotRowProps<RowSpot>): ReactNode {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const isSelectable = isSelected !== undefined;
  const moveActions = [
    ...(canMoveUp ? [MOVE_UP_ACTION] : []),
    ...(canMoveDown ? [MOVE_DOWN_ACTION] : []),
  ];

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      accessibilityActions={moveActions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove?.(spot.id, nativeEvent.actionName === MOVE_UP_ACTION.name ? -1 : 1)
      }
      onPress={() => (isSelectable ? onToggle?.([spot.id]) : onPress(spot.id))}
      onLongPress={moveActions.length > 0 ? startDrag : undefined}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={[styles.row, isDragged && styles.dragged]}
    >
      <Photo photo={spot} size="small" style={styles.thumbnail} />
      <SpotRowText spot={spot} timeZone={timeZone} badge={Badge && <Badge spot={spot} />} />
      {isSelectable && <SelectionMark isSelected={isSelected} />}
    </Touchable>
  );
}

// The cast restores the type parameter, which `memo` erases.
export const SpotRow = memo(BaseSpotRow) as typeof BaseSpotRow;

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen - ROW_PADDING,
    padding: ROW_PADDING,
    borderRadius: radius.card,
  },
  dragged: { opacity: 1, backgroundColor: colors.surface, boxShadow: shadows.floating },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.control },
}));
