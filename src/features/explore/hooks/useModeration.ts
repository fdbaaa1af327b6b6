import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiSchemas } from '@/lib/api/types';
import { useUserScope } from '@/lib/session/hooks';
import type { UserScope } from '@/lib/session/userScope';

import { blockUser, listBlockedUsers, reportTrip, unblockUser } from '../services/moderation';
import { exploreQueryKeys } from '../services/queryKeys';
import type { Author } from '../types';
import { reloadSavedTrips } from './useTripLists';

function reloadLists(scope: UserScope): Promise<unknown> {
  return Promise.all([
    scope.queryClient.invalidateQueries({ queryKey: exploreQueryKeys.blockedUsers }),
    scope.queryClient.invalidateQueries({ queryKey: exploreQueryKeys.pagedLists }),
    reloadSavedTrips(scope),
  ]);
}

export function useReportTrip(): UseMutationResult<void, Error, ApiSchemas['ReportInput']> {
  const scope = useUserScope();
  return useMutation({ mutationFn: (report) => reportTrip(scope, report) });
}

export function useBlockedUsers(): UseQueryResult<Author[]> {
  const scope = useUserScope();
  return useQuery({
    queryKey: exploreQueryKeys.blockedUsers,
    queryFn: () => listBlockedUsers(scope),
  });
}

export function useBlockUser(userId: string): UseMutationResult<void, Error, void> {
  const scope = useUserScope();
  return useMutation({
    mutationFn: () => blockUser(scope, userId),
    onSuccess: () => reloadLists(scope),
  });
}

export function useUnblockUser(userId: string): UseMutationResult<void, Error, void> {
  const scope = useUserScope();
  return useMutation({
    mutationFn: () => unblockUser(scope, userId),
    onSuccess: () => reloadLists(scope),
  });
}
