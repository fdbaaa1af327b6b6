import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Icon } from '@/shared/components/Icon';
import { Photo } from '@/shared/components/Photo';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { formatPlace } from '@/shared/utils/placeFormat';

import type { RouteStop } from '../types';
import { formatStopTime } from '../utils/stopFormat';

const THUMBNAIL_SIZE_PX = 72;
/** Up to this count the sheet is as tall as its rows. A longer list is virtualised. */
const MAX_STATIC_ROW_COUNT = 30;

interface ClusterSheetProps<Stop extends RouteStop> {
  stops: Stop[];
  timeZone: string;
  onStopPress: (stop: Stop) => void;
  onClose: () => void;
}

/** Lists stops that are too close together for any zoom to separate. */
export function ClusterSheet<Stop extends RouteStop>({
  stops,
  timeZone,
  onStopPress,
  onClose,
}: ClusterSheetProps<Stop>): ReactNode {
  const isVirtualized = stops.length > MAX_STATIC_ROW_COUNT;

  function renderRow(stop: Stop): ReactElement {
    return (
      <Touchable key={stop.spot.id} onPress={() => onStopPress(stop)} style={styles.row}>
        <Photo photo={stop.spot} size="small" style={styles.thumbnail} />
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {formatStopTime(stop, timeZone)}
          </Text>
          <Text numberOfLines={2}>{stop.spot.description || formatPlace(stop.spot)}</Text>
        </View>
        <Icon icon={ChevronRight} size={18} />
      </Touchable>
    );
  }

  return (
    <BottomSheet
      title={strings.map.spotsHere(stops.length)}
      isFullHeight={isVirtualized}
      onClose={onClose}
    >
      {isVirtualized ? (
        <FlatList
          data={stops}
          keyExtractor={({ spot }) => spot.id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => renderRow(item)}
        />
      ) : (
        stops.map(renderRow)
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE_PX, height: THUMBNAIL_SIZE_PX, borderRadius: radius.control },
  texts: { flex: 1 },
});
