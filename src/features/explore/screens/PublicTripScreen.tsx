import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useCallback } from 'react';

import { TripView, type TripViewParameters } from '@/features/timeline';
import { useUser } from '@/lib/session/hooks';
import { Banner } from '@/shared/components/Banner';
import { EmptyState } from '@/shared/components/EmptyState';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';

import { AuthorSummary } from '../components/AuthorSummary';
import { CachedDataBanner } from '../components/CachedDataBanner';
import { DayRoute } from '../components/DayRoute';
import { ModerationMenuButton } from '../components/ModerationMenuButton';
import { PublicTripActions } from '../components/PublicTripActions';
import { PublicTripPlaceholder } from '../components/PublicTripPlaceholder';
import { usePublicTrip, useThumbnailPrefetch } from '../hooks/usePublicTrip';
import type { Author, PublicTrip } from '../types';

const texts = strings.explore.trip;

function AuthorLink({ author }: { author: Author }): ReactNode {
  return (
    <Touchable role="link" onPress={() => router.push(`/u/${author.handle}`)}>
      <AuthorSummary
        author={author}
        caption={texts.seeAuthorTrips}
        trailing={<Icon icon={ChevronRight} size={18} />}
      />
    </Touchable>
  );
}

function OwnTripBanner({ tripId }: { tripId: string }): ReactNode {
  const action = { label: texts.editOwnTrip, onPress: () => router.push(`/trips/${tripId}`) };
  return <Banner icon={Eye} message={texts.ownTrip} action={action} />;
}

interface PublicTripViewProps extends TripViewParameters {
  trip: PublicTrip;
  query: UseQueryResult;
}

function PublicTripView({ trip, query, ...viewParameters }: PublicTripViewProps): ReactNode {
  const { author, shareSlug, saveCount, dayCount, spotCount, cityCount, distanceKm } = trip;
  const isOwnTrip = useUser().id === author.id;
  const openSpot = useCallback(
    (spotId: string) => router.push(`/t/${shareSlug}/spots/${spotId}`),
    [shareSlug],
  );
  useThumbnailPrefetch(trip);

  return (
    <TripView
      {...viewParameters}
      trip={{ ...trip, figures: { dayCount, spotCount, cityCount, distanceKm } }}
      days={trip.days}
      onViewChange={(view) => router.setParams({ view, spotId: undefined })}
      onSpotPress={openSpot}
      onRefresh={query.refetch}
      subtitle={
        saveCount > 0 && (
          <Text variant="caption" color="onPhoto">
            {strings.explore.saving.count(saveCount)}
          </Text>
        )
      }
      intro={
        <>
          <CachedDataBanner query={query} />
          {isOwnTrip ? <OwnTripBanner tripId={trip.id} /> : <AuthorLink author={author} />}
        </>
      }
      emptyState={
        <EmptyState icon={Images} title={texts.emptyTitle} message={texts.emptyMessage} />
      }
      renderDaySummary={(day) => <DayRoute day={day} />}
      headerButtons={!isOwnTrip && <ModerationMenuButton trip={trip} />}
      footer={!isOwnTrip && <PublicTripActions trip={trip} />}
    />
  );
}

interface PublicTripScreenProps extends TripViewParameters {
  shareSlug: string;
}

export function PublicTripScreen({
  shareSlug,
  ...viewParameters
}: PublicTripScreenProps): ReactNode {
  const query = usePublicTrip(shareSlug);
  if (!query.data) return <PublicTripPlaceholder query={query} />;
  return <PublicTripView trip={query.data} query={query} {...viewParameters} />;
}
