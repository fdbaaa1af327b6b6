import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useEffect, useRef } from 'react';

import type { Trip } from '@/lib/database/types';
import { Banner } from '@/shared/components/Banner';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { strings } from '@/shared/constants/strings';

import { useMakeTripUnlisted, useShareLink } from '../hooks/useLinkMutations';
import { LinkOptionsSheet } from './LinkOptionsSheet';
import { PendingLinkSheet } from './PendingLinkSheet';
import { PrivateTripSheet } from './PrivateTripSheet';

interface ShareSheetProps {
  /** The trip's current row. The sheet advances as that row changes and syncs. */
  trip: Trip;
  onClose: () => void;
}

export function ShareSheet({ trip, onClose }: ShareSheetProps): ReactNode {
  const { id, title, visibility } = trip;
  const makeUnlisted = useMakeTripUnlisted(id);
  const { mutate: shareLink } = useShareLink();
  const isSystemSheetRequested = useRef(false);
  // An unsynced edit may be the one that made the trip visible, so its link may still give 404.
  const url = visibility === 'private' || trip.isUnsynced ? null : trip.shareUrl;

  useEffect(() => {
    if (url === null || !isSystemSheetRequested.current) return;
    isSystemSheetRequested.current = false;
    shareLink({ target: 'system', link: { url, title } });
  }, [shareLink, title, url]);

  function makeUnlistedAndShare(): void {
    isSystemSheetRequested.current = true;
    makeUnlisted.mutate();
  }

  if (trip.unpublishedAt !== null) {
    return (
      <BottomSheet title={strings.sharing.title} onClose={onClose}>
        <Banner icon={EyeOff} color="warning" message={strings.sharing.unpublished} />
      </BottomSheet>
    );
  }
  if (visibility === 'private') {
    return (
      <PrivateTripSheet
        isBusy={makeUnlisted.isPending}
        onConfirm={makeUnlistedAndShare}
        onClose={onClose}
      />
    );
  }
  if (url === null) return <PendingLinkSheet tripId={id} onClose={onClose} />;
  return (
    <LinkOptionsSheet
      tripId={id}
      url={url}
      visibility={visibility}
      onShare={(target) => shareLink({ target, link: { url, title } })}
      onClose={onClose}
    />
  );
}
