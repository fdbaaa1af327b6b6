import { useCallback, useState } from 'react';

import { useBackButton } from '@/shared/hooks/useBackButton';
import { playSelectionHaptic } from '@/shared/utils/haptics';

interface SpotSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  startSelection: () => void;
  endSelection: () => void;
  /** Selects `spotIds`, or deselects them if all of them are selected. */
  toggleSpots: (spotIds: string[]) => void;
}

export function useSpotSelection(): SpotSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  useBackButton(endSelection, selectedIds !== null);

  const toggleSpots = useCallback((spotIds: string[]) => {
    playSelectionHaptic();
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      const areAllSelected = spotIds.every((id) => nextIds.has(id));
      for (const id of spotIds) {
        if (areAllSelected) nextIds.delete(id);
        else nextIds.add(id);
      }
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    startSelection: () => setSelectedIds(new Set()),
    endSelection,
    toggleSpots,
  };
}
