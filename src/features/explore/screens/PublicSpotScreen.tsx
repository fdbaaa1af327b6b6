import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';

import { SpotViewer } from '@/features/spots';
import { hasPosition } from '@/lib/geometry';
import { IconButton } from '@/shared/components/IconButton';
import { strings } from '@/shared/constants/strings';

import { OpenInMapsButton } from '../components/OpenInMapsButton';
import { PublicTripPlaceholder } from '../components/PublicTripPlaceholder';
import { usePublicTrip } from '../hooks/usePublicTrip';

interface PublicSpotScreenProps {
  shareSlug: string;
  spotId: string;
}

export function PublicSpotScreen({ shareSlug, spotId }: PublicSpotScreenProps): ReactNode {
  const query = usePublicTrip(shareSlug);
  if (!query.data) return <PublicTripPlaceholder query={query} />;
  return (
    <SpotViewer
      days={query.data.days}
      timeZone={query.data.timeZone}
      initialSpotId={spotId}
      renderActions={(spot) =>
        hasPosition(spot) && (
          <IconButton
            icon={MapIcon}
            label={strings.spots.showOnMap}
            variant="floating"
            onPress={() => router.dismissTo(`/t/${shareSlug}?view=map&spotId=${spot.id}`)}
          />
        )
      }
      renderFooter={(spot) => <OpenInMapsButton spot={spot} />}
    />
  );
}
