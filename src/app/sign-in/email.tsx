import type { ReactNode } from 'react';

import { EmailScreen } from '@/features/auth';

export default function SignInEmailRoute(): ReactNode {
  return <EmailScreen codePathname="/sign-in/code" />;
}
