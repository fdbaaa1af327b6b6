import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { useTripJournal } from '@/lib/journal/hooks';
import type { TripJournal } from '@/lib/journal/types';

import { strings } from '../constants/strings';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';

interface TripJournalLoaderProps {
  tripId: string;
  /** The screen to show while the trip loads. */
  skeleton?: ReactNode;
  children: (journal: TripJournal) => ReactNode;
}

/** Renders a screen of one of the user's trips, or its loading, error or deleted state. */
export function TripJournalLoader({
  tripId,
  skeleton,
  children,
}: TripJournalLoaderProps): ReactNode {
  const { data: journal, error, isPending, refetch } = useTripJournal(tripId);
  if (journal) return children(journal);
  if (isPending && skeleton) return skeleton;
  return (
    <Screen header={<NavigationBar />}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {journal === null && (
        <EmptyState
          icon={MapPinOff}
          title={strings.journal.missingTripTitle}
          message={strings.errors.trip_deleted}
        >
          <Button label={strings.common.notFound.action} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
