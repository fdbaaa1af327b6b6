import type { ReactNode } from 'react';

import { deleteSpots } from '@/lib/journal/spotEdits';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { strings } from '@/shared/constants/strings';
import { useJournalEdit } from '@/shared/hooks/useJournalEdit';

import type { SelectionSheetProps } from '../types';
import { listSpotIds } from '../utils/dayOrder';

const texts = strings.trips.spotDeletion;

export function DeleteSpotsSheet({ spots, onSaved, onClose }: SelectionSheetProps): ReactNode {
  const deletion = useJournalEdit({
    save: deleteSpots,
    successMessage: texts.done(spots.length),
    onSuccess: onSaved,
  });
  return (
    <ConfirmSheet
      title={texts.title(spots.length)}
      message={texts.message}
      confirmLabel={texts.confirm(spots.length)}
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(listSpotIds(spots))}
      onClose={onClose}
    />
  );
}
