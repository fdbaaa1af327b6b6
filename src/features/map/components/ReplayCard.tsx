import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Photo } from '@/shared/components/Photo';
import { PhotoScrim } from '@/shared/components/PhotoScrim';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { formatPlace } from '@/shared/utils/placeFormat';

import type { Replay } from '../hooks/useReplay';
import type { RouteStop } from '../types';
import { formatStopTime } from '../utils/stopFormat';
import { ReplayControls } from './ReplayControls';

const PHOTO_HEIGHT_RATIO = 0.27;

interface ReplayCardProps<Stop extends RouteStop> {
  replay: Replay;
  stops: Stop[];
  stopIndex: number;
  timeZone: string;
  onStopPress: (stop: Stop) => void;
}

export function ReplayCard<Stop extends RouteStop>({
  replay,
  stops,
  stopIndex,
  timeZone,
  onStopPress,
}: ReplayCardProps<Stop>): ReactNode {
  const minHeight = useWindowDimensions().height * PHOTO_HEIGHT_RATIO;
  const stop = stops[stopIndex]!;
  useBackButton(replay.close);
  return (
    <Card>
      <Touchable onPress={() => onStopPress(stop)} style={[styles.photo, { minHeight }]}>
        {/* The next photo is mounted invisibly, so that it has loaded before its turn. */}
        {stops.slice(stopIndex, stopIndex + 2).map(({ spot }) => (
          <Photo
            key={spot.id}
            photo={spot}
            size="medium"
            style={[StyleSheet.absoluteFill, spot !== stop.spot && styles.invisible]}
          />
        ))}
        <PhotoScrim style={styles.caption}>
          <Text variant="captionStrong" color="onPhoto" numberOfLines={1}>
            {formatStopTime(stop, timeZone)}
          </Text>
          <Text variant="title" color="onPhoto" numberOfLines={1}>
            {formatPlace(stop.spot)}
          </Text>
          {stop.spot.description !== '' && (
            <Text variant="caption" color="onPhoto" numberOfLines={1}>
              {stop.spot.description}
            </Text>
          )}
        </PhotoScrim>
      </Touchable>
      <View style={styles.topRow}>
        <Badge
          background="surface"
          label={strings.map.replay.progress(stopIndex + 1, stops.length)}
        />
        <IconButton
          icon={X}
          label={strings.map.replay.close}
          variant="floating"
          onPress={replay.close}
        />
      </View>
      <ReplayControls replay={replay} stopIndex={stopIndex} stopCount={stops.length} />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  invisible: { opacity: 0 },
  caption: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  topRow: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
