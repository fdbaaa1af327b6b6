import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { OutboxItem } from '@/lib/outbox/types';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { FailedItemRow } from './FailedItemRow';

// In screen heights. It bounds the mounted rows, and with them the decoded thumbnails.
const WINDOW_SIZE = 5;

interface FailedItemSheetProps {
  title: string;
  items: OutboxItem[];
  onClose: () => void;
}

export function FailedItemSheet({ title, items, onClose }: FailedItemSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      <FlatList
        role="list"
        data={items}
        keyExtractor={(item) => item.id}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <FailedItemRow item={item} style={styles.row} />}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  row: { backgroundColor: colors.surface },
}));
