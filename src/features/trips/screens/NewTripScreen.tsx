import type { ReactNode } from 'react';

import { getDeviceTimeZone } from '@/lib/time/timeZones';
import { strings } from '@/shared/constants/strings';

import { TripForm } from '../components/TripForm';
import { useCreateTrip } from '../hooks/useTripMutations';

export function NewTripScreen(): ReactNode {
  const createTrip = useCreateTrip();
  return (
    <TripForm
      title={strings.trips.newTrip}
      initialValues={{
        title: '',
        summary: '',
        visibility: 'private',
        timeZone: getDeviceTimeZone(),
        isTimeZoneChosen: false,
      }}
      onSave={createTrip.mutateAsync}
    />
  );
}
