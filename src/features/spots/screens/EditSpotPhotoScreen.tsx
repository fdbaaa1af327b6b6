import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EditorPlaceholder, PhotoEditor } from '@/features/editor';
import type { EditRecipe, Spot } from '@/lib/database/types';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { TripJournalLoader } from '@/shared/components/TripJournalLoader';
import { strings } from '@/shared/constants/strings';
import { ThemeContext } from '@/shared/theme/ThemeContext';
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
  const [isRevertSheetOpen, setIsRevertSheetOpen] = useState(false);
  const title = strings.spots.editPhoto;

  function saveRecipe(recipe: EditRecipe | null): void {
    applySpotRecipe.mutate(recipe, { onSuccess: goBack });
  }

  function requestApply(recipe: EditRecipe | null): void {
    if (recipe === spot.editRecipe) goBack();
    else if (recipe === null) setIsRevertSheetOpen(true);
    else saveRecipe(recipe);
  }

  if (!originalUri) {
    return <EditorPlaceholder title={title} error={error} onRetry={refetch} onClose={goBack} />;
  }
  return (
    <ThemeContext value="dark">
      <PhotoEditor
        sourceUri={originalUri}
        title={title}
        lastRecipe={spot.editRecipe}
        isApplying={applySpotRecipe.isPending}
        onApply={requestApply}
        onClose={goBack}
      />
      {isRevertSheetOpen && (
        <ConfirmSheet
          title={strings.editor.revert.title}
          message={strings.editor.revert.message}
          confirmLabel={strings.editor.revert.confirm}
          isBusy={applySpotRecipe.isPending}
          onConfirm={() => saveRecipe(null)}
          onClose={() => setIsRevertSheetOpen(false)}
        />
      )}
    </ThemeContext>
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
