import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { formatDate } from '@/shared/utils/dateFormat';
import { getDeviceDate } from '@/shared/utils/deviceTime';

import { useQuota } from '../../hooks/useOrders';

const texts = strings.postcards.confirm;

/** Says how many postcards the user has left. */
export function QuotaRow(): ReactNode {
  const { data: quota, isPending, refetch } = useQuota();
  if (isPending) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton height={spacing.xl} width="60%" />
      </SkeletonGroup>
    );
  }
  if (!quota) {
    return (
      <ListRow
        icon={Stamp}
        label={texts.quotaUnavailable}
        trailing={<Button variant="link" label={strings.common.tryAgain} onPress={refetch} />}
      />
    );
  }

  const { limit, periodDays, remainingCount, nextAvailableAt } = quota;
  const nextDate = nextAvailableAt && getDeviceDate(Date.parse(nextAvailableAt));
  return (
    <ListRow
      icon={Stamp}
      label={remainingCount > 0 ? texts.remaining(remainingCount) : texts.noneRemaining}
      description={
        nextDate ? texts.nextAvailable(formatDate(nextDate)) : texts.allowance(limit, periodDays)
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg },
});
