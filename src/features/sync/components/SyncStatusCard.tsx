import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Skeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing, typography } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { useCheckpoint } from '../hooks/useCheckpoint';
import { useSyncEngine } from '../hooks/useSyncEngine';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { formatStatusDetail, formatStatusTitle } from '../utils/statusFormat';
import { FailedItemList } from './FailedItemList';
import { WifiOnlySwitch } from './WifiOnlySwitch';

export function SyncStatusCard(): ReactNode {
  const styles = useStyles();
  const engine = useSyncEngine();
  const checkpoint = useCheckpoint();
  const summary = useSyncSummary();
  const { failedItems, notice, progress } = summary;
  const isSynced = summary.photoCount + summary.editCount === 0 && notice === null;
  const unsyncedIcon = notice === 'offline' || notice === 'pullFailed' ? CloudOff : CloudUpload;

  return (
    <Card>
      <View style={styles.status}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="title">
              {formatStatusTitle(summary)}
            </Text>
            {checkpoint ? (
              <Text variant="caption" color="textSecondary">
                {formatStatusDetail(summary, checkpoint.pulledAtMs)}
              </Text>
            ) : (
              <Skeleton height={typography.caption.lineHeight} width="60%" />
            )}
          </View>
          <Icon
            icon={isSynced ? CloudCheck : unsyncedIcon}
            color={isSynced ? 'success' : 'textPrimary'}
            size={26}
          />
        </View>
        {progress !== null && <ProgressBar label={strings.sync.progress} fraction={progress} />}
        {notice && (
          <Text variant="caption" color="warning">
            {strings.sync.notices[notice]}
          </Text>
        )}
        {failedItems.length > 0 && <FailedItemList items={failedItems} />}
        <Button
          label={isSynced ? strings.sync.syncNow : strings.sync.retryNow}
          variant="secondary"
          disabled={notice === 'offline'}
          onPress={() => void engine.retryNow()}
        />
      </View>
      <WifiOnlySwitch />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
}));
