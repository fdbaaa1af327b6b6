import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { spacing } from '@/shared/constants/theme';
import { formatDistance } from '@/shared/utils/numberFormat';

import type { PublicDay } from '../types';
import { formatRoute } from '../utils/routeFormat';

// Readers get positions rounded to about 100 m, so a shorter distance is rounding error.
const MIN_DISTANCE_KM = 0.2;

interface DayRouteProps {
  day: PublicDay;
}

/** Names a day's places in route order, with the distance covered. */
export function DayRoute({ day }: DayRouteProps): ReactNode {
  const distance = day.distanceKm >= MIN_DISTANCE_KM ? formatDistance(day.distanceKm) : '';
  const text = [formatRoute(day.placeNames), distance].filter(Boolean).join(' · ');
  if (text === '') return null;
  return (
    <View style={styles.row}>
      <Icon icon={Route} size={16} color="accent" />
      <Text variant="captionStrong" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  text: { flex: 1 },
});
