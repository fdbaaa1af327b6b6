import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OutboxItem } from '@/lib/outbox/types';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { formatFailureTitle } from '../utils/statusFormat';
import { countUnsynced } from '../utils/unsyncedCounts';
import { FailedItemRow } from './FailedItemRow';
import { FailedItemSheet } from './FailedItemSheet';

// More rows would push "Retry now" off a small screen.
const MAX_LISTED_ITEMS = 3;

interface FailedItemListProps {
  items: OutboxItem[];
}

export function FailedItemList({ items }: FailedItemListProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = formatFailureTitle(countUnsynced(items));
  return (
    <View style={styles.list}>
      <View style={styles.title}>
        <Icon icon={CircleAlert} size={18} color="error" />
        <Text role="alert" color="error" style={styles.titleText}>
          {title}
        </Text>
      </View>
      <View role="list" style={styles.list}>
        {items.slice(0, MAX_LISTED_ITEMS).map((item) => (
          <FailedItemRow key={item.id} item={item} />
        ))}
      </View>
      {items.length > MAX_LISTED_ITEMS && (
        <Button
          variant="link"
          label={strings.sync.moreFailures(items.length - MAX_LISTED_ITEMS)}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <FailedItemSheet title={title} items={items} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleText: { flex: 1 },
});
