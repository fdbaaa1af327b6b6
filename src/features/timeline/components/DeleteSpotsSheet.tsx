import type { ReactNode } from 'react';

import { deleteSpots } from '@/lib/journal/spotEdits';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { strings } from '@/shared/constants/strings';
import { useJournalEdit } from '@/shared/hooks/useJournalEdit';

import type { SelectionSheetProps } from '../types';
import { listSpotIds } from '../utils/dayOrder';

const deletionStrings = strings.trips.spotDeletion;

export function DeleteSpotsSheet({ spots, onSaved, onClose }: SelectionSheetProps): ReactNode {
  const deletion = useJournalEdit({
    save: deleteSpots,
    successMessage: deletionStrings.done(spots.length),
    onSuccess: onSaved,
  });
  return (
    <ConfirmSheet
      title={deletionStrings.title(spots.length)}
      message={deletionStrings.message}
      confirmLabel={deletionStrings.confirm(spots.length)}
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(listSpotIds(spots))}
      onClose={onClose}
    />
  );
}
