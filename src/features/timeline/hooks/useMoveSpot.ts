import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { tripQueryKeys } from '@/lib/database/queryKeys';
import type { Day, TripJournal } from '@/lib/journal/types';
import { useUserScope } from '@/lib/session/hooks';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { saveDayOrder } from '../services/timelineEdits';
import type { TimelineEditing } from '../types';
import { listSpotIds, moveSpotInDay } from '../utils/dayOrder';

/** Returns a stable callback that moves a spot in the cached journal at once, and then saves. */
export function useMoveSpot(tripId: string): TimelineEditing['onMoveSpot'] {
  const scope = useUserScope();
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const { mutate: saveOrder } = useMutation({
    mutationFn: (day: Day) => saveDayOrder(scope, day),
    onError(error) {
      showError(error);
      void queryClient.invalidateQueries({ queryKey: tripQueryKeys.detail(tripId) });
    },
  });

  return useCallback(
    (spotId, offset) => {
      const queryKey = tripQueryKeys.detail(tripId);
      const journal = queryClient.getQueryData<TripJournal | null>(queryKey);
      const movedDay = journal && moveSpotInDay(journal.days, spotId, offset);
      if (!movedDay) return;

      const days = journal.days.map((day) => (day.date === movedDay.date ? movedDay : day));
      // A read that is in flight would restore the previous order until the write commits.
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<TripJournal>(queryKey, { ...journal, days });
      saveOrder(movedDay);

      const spotIds = listSpotIds(movedDay.spots);
      AccessibilityInfo.announceForAccessibility(
        strings.trips.order.moved(spotIds.indexOf(spotId) + 1, spotIds.length),
      );
    },
    [queryClient, saveOrder, tripId],
  );
}
