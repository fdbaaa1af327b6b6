import type { ReactNode } from 'react';

import { EmailScreen } from '@/features/auth';

export default function AddEmailRoute(): ReactNode {
  return <EmailScreen codePathname="/settings/sign-in-methods/code" />;
}
