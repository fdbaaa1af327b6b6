import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JournalSpot } from '@/lib/journal/types';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { spacing } from '@/shared/constants/theme';
import { formatSpotTime } from '@/shared/utils/dateFormat';
import { formatPlace } from '@/shared/utils/placeFormat';

interface SpotRowTextProps {
  spot: JournalSpot;
  timeZone: string;
  badge: ReactNode;
}

/** The time, excerpt and place of a row. Without a description the place is its main line. */
export function SpotRowText({ spot, timeZone, badge }: SpotRowTextProps): ReactNode {
  const excerpt = spot.description.replace(/\s+/g, ' ');
  const hasExcerpt = excerpt !== '';
  const hasPlace = spot.lat !== null || spot.placeName !== null;
  return (
    <View style={styles.column}>
      <View style={styles.timeRow}>
        <Text variant="caption" color="textSecondary">
          {formatSpotTime(spot, timeZone)}
        </Text>
        {badge}
      </View>
      {hasExcerpt && <Text numberOfLines={2}>{excerpt}</Text>}
      <View style={styles.placeRow}>
        <Icon icon={hasPlace ? MapPin : MapPinOff} size={14} color="textSecondary" />
        <Text
          variant={hasExcerpt ? 'caption' : 'body'}
          color={hasExcerpt || !hasPlace ? 'textSecondary' : 'textPrimary'}
          numberOfLines={hasExcerpt ? 1 : 2}
          style={styles.place}
        >
          {formatPlace(spot)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 2 },
  // As high as a badge, so that the text does not shift when one appears.
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 24,
  },
  placeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 24 },
  place: { flex: 1 },
});
