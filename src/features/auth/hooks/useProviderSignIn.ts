import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { AppError } from '@/lib/errors';
import { useAdapters } from '@/lib/runtime';
import { useSessionState } from '@/lib/session/hooks';

import {
  signInWithFacebook,
  signInWithPasskey,
  signUpWithPasskey,
} from '../services/providerSignIn';

const FLOWS = {
  facebook: signInWithFacebook,
  existingPasskey: signInWithPasskey,
  newPasskey: signUpWithPasskey,
};

export function useProviderSignIn(): UseMutationResult<void, Error, keyof typeof FLOWS> {
  const adapters = useAdapters();
  const { startSession } = useSessionState();
  return useMutation({
    async mutationFn(flowName) {
      const session = await FLOWS[flowName](adapters);
      if (session) await startSession(session);
    },
    onError(error) {
      if (!(error instanceof AppError)) adapters.crashReporter.recordError(error);
    },
  });
}
