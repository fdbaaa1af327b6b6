import { getLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';

import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';

import { SpotPicker } from '../components/composer/SpotPicker';
import { LoadingScreen } from '../components/LoadingScreen';
import { useNewDraftId } from '../hooks/useDrafts';
import { useSpot } from '../hooks/useSpots';
import { buildBlankContent } from '../utils/postcardContent';
import { DraftScreen } from './DraftScreen';

interface NewPostcardScreenProps {
  /** The trip whose photos are offered first. */
  tripId?: string;
  /** The photo to start with. Without it, the user chooses one. */
  spotId?: string;
}

export function NewPostcardScreen({ tripId, spotId = '' }: NewPostcardScreenProps): ReactNode {
  const draftId = useNewDraftId();
  const [selectedSpotId, setSelectedSpotId] = useState(spotId);
  const { data: spot, error, refetch } = useSpot(selectedSpotId);

  if (spot === undefined) return <LoadingScreen error={error} onRetry={refetch} />;
  if (spot === null) {
    return (
      <Screen header={<NavigationBar title={strings.postcards.picker.title} leading="close" />}>
        <SpotPicker initialTripId={tripId} onSelect={({ id }) => setSelectedSpotId(id)} />
      </Screen>
    );
  }
  const homeCountryCode = getLocales()[0].regionCode ?? '';
  return (
    <DraftScreen draftId={draftId} initialContent={buildBlankContent(spot, homeCountryCode)} />
  );
}
