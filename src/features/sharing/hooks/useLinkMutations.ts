import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';

import { useSyncEngine } from '@/features/sync';
import { updateTrip } from '@/lib/journal/tripEdits';
import { useUserScope } from '@/lib/session/hooks';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { replaceTripLink } from '../services/replaceTripLink';
import { shareTripLink } from '../services/shareTripLink';
import type { ShareTarget, TripLink } from '../types';
import { useHomeAreaOffer } from './useHomeAreaOffer';

export function useMakeTripUnlisted(tripId: string): UseMutationResult<void, Error, void> {
  const scope = useUserScope();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: () => updateTrip(scope, tripId, { visibility: 'unlisted' }),
    onError: (error) => showError(error),
  });
}

export function useShareLink(): UseMutationResult<
  void,
  Error,
  { target: ShareTarget; link: TripLink }
> {
  const scope = useUserScope();
  const { dismissOffer } = useHomeAreaOffer();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: ({ target, link }) => shareTripLink(scope, target, link),
    onSuccess: (_result, { target }) => {
      dismissOffer();
      if (target === 'clipboard') toast.success(strings.sharing.link.copied);
    },
    onError: (error) => showError(error),
  });
}

export function useReplaceLink(tripId: string): UseMutationResult<void, Error, void> {
  const scope = useUserScope();
  const { pull } = useSyncEngine();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: () => replaceTripLink(scope, tripId),
    onSuccess: () => toast.success(strings.sharing.replacement.done),
    onError: (error) => {
      showError(error);
      // The server may have replaced the link before its response was lost.
      void pull();
    },
  });
}
