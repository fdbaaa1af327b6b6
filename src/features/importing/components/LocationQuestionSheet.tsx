import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LocationChoices } from '@/features/spots';
import type { Position } from '@/lib/geometry';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';

import { useImportAction } from '../hooks/useImportAction';
import type { ImportStore } from '../services/importStore';
import type { SpotDraft } from '../types';
import { findMapStartPosition, needsLocation, suggestPosition } from '../utils/draftLocations';
import { listRequestedDrafts } from '../utils/importState';

const texts = strings.importing.location;

interface LocationQuestionSheetProps {
  store: ImportStore;
}

/** Asks once, before a save, about all its photos without a location. */
export function LocationQuestionSheet({ store }: LocationQuestionSheetProps): ReactNode {
  const state = useStore(store);
  const drafts = listRequestedDrafts(state).filter(needsLocation);
  const getNearbyPosition = (draft: SpotDraft): Position | null =>
    suggestPosition(draft, state.drafts, state.trip) ?? null;
  const nearbyCount = drafts.filter(getNearbyPosition).length;
  const saveWithPositions = useImportAction(
    (getPosition: (draft: SpotDraft) => Position | null) => {
      for (const draft of drafts) {
        const position = getPosition(draft);
        store.changeDraft(draft.id, { position, isLocationSkipped: position === null });
      }
      return store.continueSave();
    },
  );

  return (
    <BottomSheet title={texts.questionTitle(drafts.length)} onClose={store.dismissQuestion}>
      <Text color="textSecondary">
        {texts.questionMessage}
        {nearbyCount > 0 && ` ${texts.nearbyMessage(nearbyCount)}`}
      </Text>
      {nearbyCount > 0 && (
        <Button
          label={texts.takeNearby}
          onPress={() => saveWithPositions.mutate(getNearbyPosition)}
        />
      )}
      <LocationChoices
        initialPosition={findMapStartPosition(state.drafts, state.trip)}
        onSelect={(position) => saveWithPositions.mutate(() => position)}
        onSkip={() => saveWithPositions.mutate(() => null)}
      />
    </BottomSheet>
  );
}
