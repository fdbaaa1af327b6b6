import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OutboxItem } from '@/lib/outbox/types';
import { Icon } from '@/shared/components/Icon';
import { Photo } from '@/shared/components/Photo';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { radius, sizes, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { useItemRecords } from '../hooks/useItemRecords';
import { formatFailureReason, formatFailureTitle } from '../utils/statusFormat';
import { countUnsynced } from '../utils/unsyncedCounts';

// More rows would push "Retry now" off a small screen.
const MAX_LISTED_ITEMS = 3;

interface FailedItemRowProps {
  item: OutboxItem;
}

function FailedItemRow({ item }: FailedItemRowProps): ReactNode {
  const styles = useStyles();
  const { trip, spot } = useItemRecords(item.payload);
  const kindName = strings.sync.itemKinds[item.kind];
  return (
    <View accessible role="listitem" style={styles.row}>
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

interface FailedItemListProps {
  items: OutboxItem[];
}

export function FailedItemList({ items }: FailedItemListProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <View style={styles.title}>
        <Icon icon={CircleAlert} size={18} color="error" />
        <Text role="alert" color="error" style={styles.texts}>
          {formatFailureTitle(countUnsynced(items))}
        </Text>
      </View>
      <View role="list" style={styles.list}>
        {items.slice(0, MAX_LISTED_ITEMS).map((item) => (
          <FailedItemRow key={item.id} item={item} />
        ))}
      </View>
      {items.length > MAX_LISTED_ITEMS && (
        <Text variant="caption" color="textSecondary" align="center">
          {strings.sync.moreFailures(items.length - MAX_LISTED_ITEMS)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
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
