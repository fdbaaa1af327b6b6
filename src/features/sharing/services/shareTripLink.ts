import type { UserScope } from '@/lib/session/userScope';

import type { ShareTarget, TripLink } from '../types';
import { buildComposeUrl } from '../utils/composeUrls';

/** Hands `link` to `target`, or to the system share sheet if no installed app opens it. */
export function shareTripLink(
  scope: UserScope,
  target: ShareTarget,
  link: TripLink,
): Promise<void> {
  const { sharing } = scope.adapters;
  if (target === 'clipboard') return sharing.copyText(link.url);
  if (target === 'system') return sharing.shareLink(link);
  return sharing.openUrl(buildComposeUrl(target, link)).catch(() => sharing.shareLink(link));
}
