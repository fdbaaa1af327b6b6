import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DownloadProgress } from '@/lib/adapters/fileExporter';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

const MEGABYTE = 1e6;
const GIGABYTE = 1e9;
const MIN_DISPLAYED_MEGABYTES = 0.1;
const texts = strings.account.export;

function formatSize(byteCount: number): string {
  return byteCount < GIGABYTE
    ? texts.megabytes(Math.max(MIN_DISPLAYED_MEGABYTES, byteCount / MEGABYTE))
    : texts.gigabytes(byteCount / GIGABYTE);
}

function formatProgress({ bytesWritten, totalBytes }: DownloadProgress): string {
  return totalBytes > bytesWritten
    ? texts.progress(formatSize(bytesWritten), formatSize(totalBytes))
    : formatSize(bytesWritten);
}

interface ExportProgressCardProps {
  progress: DownloadProgress | null;
  isComplete: boolean;
}

export function ExportProgressCard({ progress, isComplete }: ExportProgressCardProps): ReactNode {
  const title = isComplete ? texts.ready : texts.downloading;
  const fraction =
    progress && progress.totalBytes > 0 ? progress.bytesWritten / progress.totalBytes : 0;
  return (
    <Card style={styles.card}>
      <Text aria-live="polite" variant="subtitle" color={isComplete ? 'success' : 'textPrimary'}>
        {title}
      </Text>
      <ProgressBar label={title} fraction={fraction} />
      <Text variant="caption" color="textSecondary">
        {progress ? formatProgress(progress) : texts.preparing}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, marginBottom: spacing.xs },
});
