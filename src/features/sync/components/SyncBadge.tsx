import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import type { Spot } from '@/lib/database/types';
import type { TripJournal } from '@/lib/journal/types';
import { Badge } from '@/shared/components/Badge';
import { strings } from '@/shared/constants/strings';

import { useSyncState } from '../hooks/useSyncState';

const ICONS = { local: CloudOff, uploading: CloudUpload, synced: CloudCheck, error: CloudAlert };

interface SpotSyncBadgeProps {
  spot: Spot;
}

/** Renders nothing once the spot is synced. */
export function SpotSyncBadge({ spot }: SpotSyncBadgeProps): ReactNode {
  const state = useSyncState(spot.isUnsynced, (item) => item.payload.spotId === spot.id);
  if (state === 'synced') return null;
  const color = state === 'error' ? 'error' : 'textPrimary';
  return <Badge icon={ICONS[state]} label={strings.sync.states[state]} color={color} />;
}

interface TripSyncBadgeProps {
  journal: TripJournal;
}

export function TripSyncBadge({ journal: { trip, days } }: TripSyncBadgeProps): ReactNode {
  const unsyncedCount = days.flatMap((day) => day.spots).filter((spot) => spot.isUnsynced).length;
  const state = useSyncState(
    trip.isUnsynced || unsyncedCount > 0,
    (item) => item.payload.tripId === trip.id,
  );
  const hasCount = state === 'uploading' && unsyncedCount > 0;
  return (
    <Badge
      icon={ICONS[state]}
      label={hasCount ? strings.sync.uploadingCount(unsyncedCount) : strings.sync.states[state]}
      color={state === 'error' ? 'error' : 'textPrimary'}
      background="surface"
    />
  );
}
