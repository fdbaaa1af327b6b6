import { QueryClient, QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

/**
 * Gives `children` their own query cache. Ending a session clears the app's cache after Sign in
 * has mounted, which would leave a query that is in flight pending forever.
 */
export function SignedOutQueryProvider({ children }: PropsWithChildren): ReactNode {
  const defaultOptions = useQueryClient().getDefaultOptions();
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
