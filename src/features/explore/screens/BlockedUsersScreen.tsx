import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { strings } from '@/shared/constants/strings';
import { radius, sizes, spacing } from '@/shared/constants/theme';
import { usePullToRefresh } from '@/shared/hooks/usePullToRefresh';

import { AuthorSummary } from '../components/AuthorSummary';
import { UnblockButton } from '../components/UnblockButton';
import { useBlockedUsers } from '../hooks/useModeration';

const ROW_HEIGHT = sizes.touchTarget + 2 * spacing.lg;

export function BlockedUsersScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { data: users, error, refetch } = useBlockedUsers();
  const refreshControl = usePullToRefresh(refetch);
  const { listTitle, emptyTitle, emptyMessage } = strings.explore.blocking;

  function renderPlaceholder(): ReactElement {
    if (users) return <EmptyState icon={Ban} title={emptyTitle} message={emptyMessage} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton height={ROW_HEIGHT} borderRadius={radius.card} />
        <Skeleton height={ROW_HEIGHT} borderRadius={radius.card} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen header={<NavigationBar title={listTitle} />}>
      <FlatList
        data={users}
        renderItem={({ item }) => (
          <Card style={styles.row}>
            <AuthorSummary
              author={item}
              caption={strings.account.handle.format(item.handle)}
              trailing={<UnblockButton author={item} variant="link" />}
            />
          </Card>
        )}
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.list, { paddingBottom: spacing.lg + insets.bottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  row: { marginHorizontal: spacing.screen, padding: spacing.lg },
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
