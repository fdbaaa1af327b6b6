import { DAY_MS } from '@/lib/time/timeZones';
import { strings } from '@/shared/constants/strings';
import { formatDate, formatTime } from '@/shared/utils/dateFormat';
import { getDeviceClockTimeMs } from '@/shared/utils/deviceTime';

import type { SyncSummary, UnsyncedCounts } from '../types';

const FAILURE_REASONS: Record<string, string> = {
  ...strings.errors,
  ...strings.sync.failureReasons,
};

function formatLastSync(syncedAtMs: number | null): string {
  if (syncedAtMs === null) return strings.sync.neverSynced;
  const clockTimeMs = getDeviceClockTimeMs(syncedAtMs);
  const ageDays =
    Math.floor(getDeviceClockTimeMs(Date.now()) / DAY_MS) - Math.floor(clockTimeMs / DAY_MS);
  const day = [strings.sync.today, strings.sync.yesterday][ageDays] ?? formatDate(clockTimeMs);
  return strings.sync.lastSynced(day, formatTime(clockTimeMs));
}

export function formatStatusTitle({ photoCount, editCount, pullStatus }: SyncSummary): string {
  if (photoCount > 0) return strings.sync.photosToUpload(photoCount);
  if (editCount > 0) return strings.sync.editsWaiting(editCount);
  if (pullStatus === 'pending') return strings.sync.checkingTitle;
  return pullStatus === 'failed' ? strings.sync.nothingToUploadTitle : strings.sync.syncedTitle;
}

/** 1 edit waiting · last synced today, 09:12 */
export function formatStatusDetail(
  { photoCount, editCount }: UnsyncedCounts,
  syncedAtMs: number | null,
): string {
  const lastSync = formatLastSync(syncedAtMs);
  if (photoCount > 0 && editCount > 0)
    return `${strings.sync.editsWaiting(editCount)} · ${lastSync}`;
  return lastSync.charAt(0).toUpperCase() + lastSync.slice(1);
}

export function formatFailureTitle({ photoCount, editCount }: UnsyncedCounts): string {
  if (editCount === 0) return strings.sync.failedPhotos(photoCount);
  if (photoCount === 0) return strings.sync.failedEdits(editCount);
  return strings.sync.failedPhotosAndEdits(photoCount, editCount);
}

export function formatFailureReason(errorCode: string | null): string {
  return FAILURE_REASONS[errorCode ?? ''] ?? strings.sync.unknownFailureReason;
}
