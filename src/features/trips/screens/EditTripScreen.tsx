import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import type { Trip } from '@/lib/database/types';
import type { TripChanges } from '@/lib/journal/tripEdits';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { TripJournalLoader } from '@/shared/components/TripJournalLoader';
import { strings } from '@/shared/constants/strings';

import { DeleteTripSheet } from '../components/DeleteTripSheet';
import { TripForm } from '../components/TripForm';
import { useUpdateTrip } from '../hooks/useTripMutations';
import type { TripFormResult } from '../types';

function pickChangedFields(trip: Trip, result: TripFormResult): TripChanges {
  return Object.fromEntries(
    Object.entries(result).filter(
      ([field, value]) => trip[field as keyof TripFormResult] !== value,
    ),
  );
}

interface EditTripFormProps {
  trip: Trip;
}

function EditTripForm({ trip }: EditTripFormProps): ReactNode {
  // Changes are measured against the trip as it opened, so that a pulled edit is not reverted.
  const [initialTrip] = useState(trip);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const updateTrip = useUpdateTrip(trip.id);
  return (
    <TripForm
      title={strings.trips.editTrip}
      initialValues={{ ...initialTrip, summary: initialTrip.summary ?? '' }}
      onSave={(result) => updateTrip.mutateAsync(pickChangedFields(initialTrip, result))}
    >
      <Card>
        <ListRow
          icon={Trash}
          label={strings.trips.deletion.action}
          isDestructive
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </Card>
      {isDeleteSheetOpen && (
        <DeleteTripSheet trip={trip} onClose={() => setIsDeleteSheetOpen(false)} />
      )}
    </TripForm>
  );
}

interface EditTripScreenProps {
  tripId: string;
}

export function EditTripScreen({ tripId }: EditTripScreenProps): ReactNode {
  return (
    <TripJournalLoader tripId={tripId}>
      {({ trip }) => <EditTripForm trip={trip} />}
    </TripJournalLoader>
  );
}
