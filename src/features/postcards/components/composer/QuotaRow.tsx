import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Skeleton } from '@/shared/components/Skeleton';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { formatDate } from '@/shared/utils/dateFormat';
import { getDeviceDate } from '@/shared/utils/deviceTime';

import { useQuota } from '../../hooks/useOrders';

const confirmStrings = strings.postcards.confirm;

/** Says how many postcards the user has left. */
export function QuotaRow(): ReactNode {
  const { data: quota, isPending, refetch } = useQuota();
  if (isPending) {
    return (
      <View accessible aria-label={strings.common.loading} style={styles.skeleton}>
        <Skeleton height={spacing.xl} width="60%" />
      </View>
    );
  }
  if (!quota) {
    return (
      <ListRow
        icon={Stamp}
        label={confirmStrings.quotaUnavailable}
        trailing={<Button variant="link" label={strings.common.tryAgain} onPress={refetch} />}
      />
    );
  }

  const { limit, periodDays, remainingCount, nextAvailableAt } = quota;
  const nextDate = nextAvailableAt && getDeviceDate(Date.parse(nextAvailableAt));
  return (
    <ListRow
      icon={Stamp}
      label={
        remainingCount > 0 ? confirmStrings.remaining(remainingCount) : confirmStrings.noneRemaining
      }
      description={
        nextDate
          ? confirmStrings.nextAvailable(formatDate(nextDate))
          : confirmStrings.allowance(limit, periodDays)
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg },
});
