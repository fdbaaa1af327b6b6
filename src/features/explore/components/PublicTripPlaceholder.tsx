import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';

import { TripViewSkeleton } from '@/features/timeline';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';

import type { PublicTrip } from '../types';

interface PublicTripPlaceholderProps {
  query: UseQueryResult<PublicTrip | null>;
}

/** The loading, error or closed-link screen of a `query` that has no trip. */
export function PublicTripPlaceholder({ query }: PublicTripPlaceholderProps): ReactNode {
  if (query.isPending) return <TripViewSkeleton />;
  const { unavailableTitle, unavailableMessage } = strings.explore.trip;
  return (
    <Screen header={<NavigationBar />}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <EmptyState icon={Link2Off} title={unavailableTitle} message={unavailableMessage}>
          <Button
            label={strings.explore.goToExplore}
            onPress={() => router.dismissTo('/explore')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
