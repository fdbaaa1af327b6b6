import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { ErrorState } from '@/shared/components/ErrorState';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { TabHeader } from '@/shared/components/TabHeader';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { usePullToRefresh } from '@/shared/hooks/usePullToRefresh';

import { DraftCard } from '../components/list/DraftCard';
import { OrderCard } from '../components/list/OrderCard';
import { EmptyOrderList, OrderListSkeleton } from '../components/list/OrderListPlaceholder';
import { useAddressRules } from '../hooks/useAddressRules';
import { useDrafts } from '../hooks/useDrafts';
import { useOrders } from '../hooks/useOrders';
import { useNotificationPermissionPrompt } from '../hooks/usePostcardNotifications';
import { isInProgress } from '../utils/orderStatus';

const texts = strings.postcards.list;

/** The Postcards tab: the phone's drafts, then the server's orders. */
export function PostcardsScreen(): ReactNode {
  const { data: drafts = [] } = useDrafts();
  const orderQuery = useOrders();
  const { data: orders = [], error, isPending, refetch } = orderQuery;
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(refetch);
  useNotificationPermissionPrompt(orders.some(isInProgress));
  // Stores the rules ahead of time, so that a first postcard can be addressed offline.
  useAddressRules();

  // After a lost response the list has the order while its draft is still frozen.
  const unsentDrafts = drafts.filter(
    (draft) => !draft.isSending || !orders.some((order) => order.id === draft.id),
  );
  const items = [...unsentDrafts, ...orders];
  const emptyState = error ? <ErrorState error={error} onRetry={refetch} /> : <EmptyOrderList />;

  function loadNextPage(): void {
    if (orderQuery.hasNextPage && !orderQuery.isFetching && !error) void orderQuery.fetchNextPage();
  }

  return (
    <Screen
      header={
        <TabHeader title={strings.postcards.title}>
          <IconButton
            icon={Plus}
            label={strings.postcards.newPostcard}
            variant="primary"
            onPress={() => router.push('/postcards/new')}
          />
        </TabHeader>
      }
    >
      {items.length > 0 && (error || !isOnline) && (
        <View style={styles.banner}>
          {isOnline ? (
            <Banner
              message={texts.loadFailed}
              action={{ label: strings.common.tryAgain, onPress: refetch }}
            />
          ) : (
            <Banner icon={WifiOff} message={texts.offline} />
          )}
        </View>
      )}
      <FlatList
        data={items}
        renderItem={({ item }) =>
          'content' in item ? (
            <DraftCard draft={item} />
          ) : (
            <OrderCard postcard={item} variant="row" />
          )
        }
        ListEmptyComponent={isPending ? null : emptyState}
        ListFooterComponent={isPending || orderQuery.isFetchingNextPage ? OrderListSkeleton : null}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  list: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
});
