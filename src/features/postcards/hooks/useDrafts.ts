import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { generateId } from '@/lib/ids';
import { listDrafts } from '@/lib/postcards/draftRepository';
import { postcardQueryKeys } from '@/lib/postcards/queryKeys';
import type { PostcardContent, PostcardDraft } from '@/lib/postcards/types';
import { useUserScope } from '@/lib/session/hooks';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { confirmDraft, deleteDraft, updateDraft } from '../services/draftEdits';

export function useDrafts(): UseQueryResult<PostcardDraft[]> {
  const { database } = useUserScope();
  return useQuery({
    queryKey: postcardQueryKeys.drafts,
    queryFn: () => database.read(listDrafts),
    staleTime: Infinity,
  });
}

/** Returns a random id that stays the same while the calling component is mounted. */
export function useNewDraftId(): string {
  const { adapters } = useUserScope();
  const [draftId] = useState(() => generateId(adapters));
  return draftId;
}

export function useUpdateDraft(draftId: string): UseMutationResult<void, unknown, PostcardContent> {
  const scope = useUserScope();
  const onError = useErrorToast();
  return useMutation({ mutationFn: (content) => updateDraft(scope, draftId, content), onError });
}

export function useConfirmDraft(
  draftId: string,
): UseMutationResult<void, unknown, PostcardContent> {
  const scope = useUserScope();
  const onError = useErrorToast(strings.postcards.errors);
  return useMutation({ mutationFn: (content) => confirmDraft(scope, draftId, content), onError });
}

export function useDeleteDraft(draftId: string): UseMutationResult<void, unknown, void> {
  const scope = useUserScope();
  const onError = useErrorToast();
  return useMutation({ mutationFn: () => deleteDraft(scope, draftId), onError });
}
