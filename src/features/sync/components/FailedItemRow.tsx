import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { OutboxItem } from '@/lib/outbox/types';
import { Photo } from '@/shared/components/Photo';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { radius, sizes, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { useItemRecords } from '../hooks/useItemRecords';
import { formatFailureReason } from '../utils/statusFormat';

interface FailedItemRowProps {
  item: OutboxItem;
  style?: StyleProp<ViewStyle>;
}

export function FailedItemRow({ item, style }: FailedItemRowProps): ReactNode {
  const styles = useStyles();
  const { trip, spot } = useItemRecords(item.payload);
  const kindName = strings.sync.itemKinds[item.kind];
  return (
    <View accessible role="listitem" style={[styles.row, style]}>
      <View style={styles.texts}>
        <Text variant="captionStrong" numberOfLines={1}>
          {trip ? `${kindName} · ${trip.title}` : kindName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatFailureReason(item.lastError)}
        </Text>
      </View>
      {spot && <Photo photo={spot} size="small" style={styles.thumbnail} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.small },
}));
