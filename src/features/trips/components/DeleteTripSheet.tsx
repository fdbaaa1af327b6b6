import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import type { Trip } from '@/lib/database/types';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { useDeleteTrip } from '../hooks/useTripMutations';

interface DeleteTripSheetProps {
  trip: Trip;
  onClose: () => void;
}

export function DeleteTripSheet({ trip, onClose }: DeleteTripSheetProps): ReactNode {
  const deleteTrip = useDeleteTrip(trip.id);
  const showError = useErrorToast();

  function leaveDeletedTrip(): void {
    toast.success(strings.trips.deletion.done);
    router.dismissTo('/');
  }

  return (
    <ConfirmSheet
      title={strings.trips.deletion.title(trip.title)}
      message={strings.trips.deletion.message}
      confirmLabel={strings.trips.deletion.confirm}
      isDestructive
      isBusy={deleteTrip.isPending}
      onConfirm={() => deleteTrip.mutateAsync().then(leaveDeletedTrip, showError)}
      onClose={onClose}
    />
  );
}
