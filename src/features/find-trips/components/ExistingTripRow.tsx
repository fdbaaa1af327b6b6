import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceImage } from '@/features/library';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { radius, spacing } from '@/shared/constants/theme';
import { formatDateRange } from '@/shared/utils/dateFormat';

import type { ExistingTripMatch } from '../types';

interface ExistingTripRowProps {
  match: ExistingTripMatch;
}

export function ExistingTripRow({ match }: ExistingTripRowProps): ReactNode {
  const { tripId, title, proposal } = match;
  return (
    <Touchable onPress={() => router.push(`/trips/${tripId}`)} style={styles.row}>
      <DeviceImage uri={proposal.coverAsset.thumbnailUri} style={styles.thumbnail} />
      <View style={styles.text}>
        <Text variant="subtitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDateRange(proposal.startDate, proposal.endDate)}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 64, height: 64, borderRadius: radius.control },
  text: { flex: 1 },
});
