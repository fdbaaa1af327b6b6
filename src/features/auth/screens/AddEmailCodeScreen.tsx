import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { strings } from '@/shared/constants/strings';

import { CodeForm } from '../components/CodeForm';
import { useAddEmailMethod } from '../hooks/useSignInMethods';

interface AddEmailCodeScreenProps {
  email: string;
}

export function AddEmailCodeScreen({ email }: AddEmailCodeScreenProps): ReactNode {
  const addEmailMethod = useAddEmailMethod();

  async function submitCode(code: string): Promise<void> {
    await addEmailMethod.mutateAsync({ email, code });
    router.dismissTo('/settings/sign-in-methods');
  }

  return (
    <CodeForm email={email} submitLabel={strings.auth.methods.confirmEmail} onSubmit={submitCode} />
  );
}
