import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import { strings } from '@/shared/constants/strings';
import { formatDate, formatDateTime, formatWeekdayDate } from '@/shared/utils/dateFormat';
import { getDeviceClockTimeMs } from '@/shared/utils/deviceTime';

/** Names a photo by its time on the device's clock. */
export function formatAssetLabel({ createdAtMs }: LibraryAsset): string {
  if (createdAtMs === null) return strings.library.undatedPhotoLabel;
  return strings.library.photoLabel(formatDateTime(getDeviceClockTimeMs(createdAtMs)));
}

/** Wed 1 May in the current year, and 1 May 2024 in any other. */
export function formatDayTitle(date: string | null): string {
  if (date === null) return strings.library.undatedDay;
  const isCurrentYear = date.startsWith(String(new Date().getFullYear()));
  return isCurrentYear ? formatWeekdayDate(date) : formatDate(date);
}
