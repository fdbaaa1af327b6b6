import type { ReactNode } from 'react';

import { strings } from '@/shared/constants/strings';

import { CodeForm } from '../components/CodeForm';
import { useVerifyCode } from '../hooks/useEmailSignIn';

interface SignInCodeScreenProps {
  email: string;
}

export function SignInCodeScreen({ email }: SignInCodeScreenProps): ReactNode {
  const verifyCode = useVerifyCode();
  return (
    <CodeForm
      email={email}
      submitLabel={strings.auth.code.submit}
      onSubmit={(code) => verifyCode.mutateAsync({ email, code })}
    />
  );
}
