import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';

import { SpotSyncBadge } from '@/features/sync';
import type { OwnSpot, TripJournal } from '@/lib/journal/types';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { TripJournalLoader } from '@/shared/components/TripJournalLoader';
import { strings } from '@/shared/constants/strings';

import { SpotActions } from '../components/SpotActions';
import { SpotDetails } from '../components/SpotDetails';
import { SpotEditSheet } from '../components/SpotEditSheet';
import { SpotViewer } from '../components/SpotViewer';
import { SpotViewerSkeleton } from '../components/SpotViewerSkeleton';
import type { EditableField } from '../types';

interface EditableDetailsProps {
  spot: OwnSpot;
  journal: TripJournal;
}

function EditableDetails({ spot, journal }: EditableDetailsProps): ReactNode {
  const [field, setField] = useState<EditableField | null>(null);
  return (
    <>
      <SpotDetails spot={spot} timeZone={journal.trip.timeZone} onEdit={setField} />
      {field && (
        <SpotEditSheet field={field} spot={spot} journal={journal} onClose={() => setField(null)} />
      )}
    </>
  );
}

interface SpotDetailScreenProps {
  tripId: string;
  spotId: string;
}

export function SpotDetailScreen({ tripId, spotId }: SpotDetailScreenProps): ReactNode {
  return (
    <TripJournalLoader tripId={tripId} skeleton={<SpotViewerSkeleton />}>
      {(journal) => (
        <SpotViewer
          key={spotId}
          days={journal.days}
          timeZone={journal.trip.timeZone}
          initialSpotId={spotId}
          renderActions={(spot) => (
            <SpotActions spot={spot} isCover={spot.id === journal.trip.coverSpotId} />
          )}
          renderBadges={(spot) => (
            <>
              {spot.id === journal.trip.coverSpotId && (
                <Badge icon={ImageIcon} label={strings.spots.coverBadge} />
              )}
              <SpotSyncBadge spot={spot} />
            </>
          )}
          renderDetails={(spot) => <EditableDetails spot={spot} journal={journal} />}
          renderFooter={(spot) => (
            <Button
              variant="secondary"
              icon={Mail}
              label={strings.spots.sendPostcard}
              onPress={() => router.navigate(`/postcards/new?tripId=${tripId}&spotId=${spot.id}`)}
            />
          )}
        />
      )}
    </TripJournalLoader>
  );
}
