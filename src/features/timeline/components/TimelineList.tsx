import { cloneElement, type ReactElement, type ReactNode, type Ref } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import ReorderableList, {
  type ReorderableListProps,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast } from 'sonner-native';

import type { Day } from '@/lib/journal/types';
import { strings } from '@/shared/constants/strings';
import { usePullToRefresh } from '@/shared/hooks/usePullToRefresh';

import { useRowDrag } from '../hooks/useRowDrag';
import type { TimelineProps } from '../types';
import { moveSpotInDay } from '../utils/dayOrder';
import { buildTimelineItems, type TimelineItem } from '../utils/timelineItems';
import { DayHeader } from './DayHeader';
import { SpotRow } from './SpotRow';

interface TimelineListProps<TripDay extends Day> extends TimelineProps<TripDay> {
  timeZone: string;
  header: ReactElement;
  bottomPadding: number;
  listRef: Ref<FlatList<TimelineItem<TripDay>>>;
  onScroll: ReorderableListProps<unknown>['onScroll'];
}

export function TimelineList<TripDay extends Day>({
  days,
  timeZone,
  header,
  emptyState,
  bottomPadding,
  listRef,
  editing,
  SpotBadge,
  renderDaySummary,
  renderDayAccessory,
  onSpotPress,
  onRefresh,
  onScroll,
}: TimelineListProps<TripDay>): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const { isDragging, resetCells, listProps } = useRowDrag(editing !== undefined);
  const items = buildTimelineItems(days);

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const spot = items[from]?.spot;
    if (spot && moveSpotInDay(days, spot.id, to - from)) editing?.onMoveSpot(spot.id, to - from);
    else resetCells();
    if (items[to]?.day !== items[from]?.day) toast.info(strings.trips.order.outsideDay);
  }

  function renderItem({ day, spot }: TimelineItem<TripDay>): ReactElement {
    if (!spot) {
      return (
        <DayHeader
          day={day}
          accessory={renderDayAccessory?.(day)}
          summary={renderDaySummary?.(day)}
        />
      );
    }
    return (
      <SpotRow
        spot={spot}
        timeZone={timeZone}
        Badge={SpotBadge}
        isSelected={editing?.selectedIds?.has(spot.id)}
        canMoveUp={editing !== undefined && spot !== day.spots[0]}
        canMoveDown={editing !== undefined && spot !== day.spots.at(-1)}
        onPress={onSpotPress}
        onToggle={editing?.onToggleSpots}
        onMove={editing?.onMoveSpot}
      />
    );
  }

  return (
    <ReorderableList
      {...listProps}
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.grow}>{emptyState}</View>}
      onReorder={handleReorder}
      onScroll={onScroll}
      // On Android a downward drag would also pull the refresh control.
      refreshControl={cloneElement(refreshControl, {
        enabled: !isDragging,
        progressViewOffset: insets.top,
      })}
      // The dragged row is visible only while its original position is inside the render window.
      windowSize={isDragging ? 21 : 7}
      contentContainerStyle={[styles.grow, { paddingBottom: bottomPadding }]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
