import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OwnSpot, TripJournal } from '@/lib/journal/types';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import type { TimelineEditing } from '../types';
import { moveSpotInDay } from '../utils/dayOrder';
import { DeleteSpotsSheet } from './DeleteSpotsSheet';
import { SetLocationSheet } from './SetLocationSheet';
import { ShiftTimeSheet } from './ShiftTimeSheet';
import { ToolbarButton } from './ToolbarButton';

const MOVE_ACTIONS = [
  { offset: -1, icon: ArrowUp, label: strings.trips.order.moveUp },
  { offset: 1, icon: ArrowDown, label: strings.trips.order.moveDown },
];

const SHEET_ACTIONS = [
  {
    Sheet: ShiftTimeSheet,
    icon: Clock,
    label: strings.trips.timeShift.title,
    color: 'textPrimary',
  },
  {
    Sheet: SetLocationSheet,
    icon: MapPin,
    label: strings.trips.selection.setLocation,
    color: 'textPrimary',
  },
  { Sheet: DeleteSpotsSheet, icon: Trash, label: strings.trips.selection.delete, color: 'error' },
] as const;

interface SelectionToolbarProps {
  journal: TripJournal;
  selectedSpots: OwnSpot[];
  onMoveSpot: TimelineEditing['onMoveSpot'];
  onSaved: () => void;
}

export function SelectionToolbar({
  journal,
  selectedSpots,
  onMoveSpot,
  onSaved,
}: SelectionToolbarProps): ReactNode {
  const [openAction, setOpenAction] = useState<(typeof SHEET_ACTIONS)[number] | null>(null);
  const [firstSpot, ...otherSpots] = selectedSpots;
  const onlySpot = otherSpots.length === 0 ? firstSpot : undefined;
  return (
    <View role="toolbar" style={styles.toolbar}>
      {MOVE_ACTIONS.map(({ offset, icon, label }) => (
        <ToolbarButton
          key={label}
          icon={icon}
          label={label}
          disabled={!onlySpot || !moveSpotInDay(journal.days, onlySpot.id, offset)}
          onPress={() => onlySpot && onMoveSpot(onlySpot.id, offset)}
        />
      ))}
      {SHEET_ACTIONS.map((action) => (
        <ToolbarButton
          key={action.label}
          icon={action.icon}
          label={action.label}
          color={action.color}
          disabled={!firstSpot}
          onPress={() => setOpenAction(action)}
        />
      ))}
      {openAction && firstSpot && (
        <openAction.Sheet
          journal={journal}
          spots={[firstSpot, ...otherSpots]}
          onSaved={onSaved}
          onClose={() => setOpenAction(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginHorizontal: -spacing.md },
});
