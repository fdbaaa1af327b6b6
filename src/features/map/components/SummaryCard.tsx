import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TripFigures } from '@/lib/journal/types';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { formatDistance } from '@/shared/utils/numberFormat';

interface SummaryCardProps {
  title: string;
  figures: TripFigures;
  stopCount: number;
  onReplayPress: () => void;
}

export function SummaryCard({
  title,
  figures,
  stopCount,
  onReplayPress,
}: SummaryCardProps): ReactNode {
  const { distanceKm, cityCount, spotCount } = figures;
  const details = [
    distanceKm > 0 && formatDistance(distanceKm),
    cityCount > 0 ? strings.journal.cityCount(cityCount) : strings.journal.spotCount(spotCount),
    spotCount > stopCount && strings.map.withoutLocation(spotCount - stopCount),
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {stopCount > 1 && (
        <IconButton
          icon={Play}
          label={strings.map.replay.start}
          variant="accent"
          onPress={onReplayPress}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingLeft: spacing.screen,
  },
  texts: { flex: 1 },
});
