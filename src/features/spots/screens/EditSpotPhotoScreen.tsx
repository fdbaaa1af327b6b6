import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { EditorPlaceholder, PhotoEditor } from '@/features/editor';
import type { EditRecipe, Spot } from '@/lib/database/types';
import { TripJournalLoader } from '@/shared/components/TripJournalLoader';
import { strings } from '@/shared/constants/strings';
import { goBack } from '@/shared/utils/navigation';

import { MissingSpot } from '../components/MissingSpot';
import { useOriginalPhotoUri } from '../hooks/useOriginalPhotoUri';
import { useApplySpotRecipe } from '../hooks/useSpotMutations';

// The back swipe of iOS would compete with the sliders, and would drop an edit without asking.
const SCREEN_OPTIONS = { gestureEnabled: false };

interface SpotPhotoEditorProps {
  spot: Spot;
}

function SpotPhotoEditor({ spot }: SpotPhotoEditorProps): ReactNode {
  const { data: originalUri, error, refetch } = useOriginalPhotoUri(spot);
  const applySpotRecipe = useApplySpotRecipe(spot);
  const title = strings.spots.editPhoto;

  function saveRecipe(recipe: EditRecipe | null): void {
    if (recipe === spot.editRecipe) goBack();
    else applySpotRecipe.mutate(recipe, { onSuccess: goBack });
  }

  if (!originalUri) {
    return <EditorPlaceholder title={title} error={error} onRetry={refetch} onClose={goBack} />;
  }
  return (
    <PhotoEditor
      sourceUri={originalUri}
      title={title}
      lastRecipe={spot.editRecipe}
      isApplying={applySpotRecipe.isPending}
      onApply={saveRecipe}
      onClose={goBack}
    />
  );
}

interface EditSpotPhotoScreenProps {
  tripId: string;
  spotId: string;
}

export function EditSpotPhotoScreen({ tripId, spotId }: EditSpotPhotoScreenProps): ReactNode {
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <TripJournalLoader tripId={tripId}>
        {({ days }) => {
          const spot = days.flatMap((day) => day.spots).find(({ id }) => id === spotId);
          return spot ? <SpotPhotoEditor spot={spot} /> : <MissingSpot onClose={goBack} />;
        }}
      </TripJournalLoader>
    </>
  );
}
