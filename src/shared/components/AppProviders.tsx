import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useRuntime } from '@/lib/runtime';

import { useQueryTriggers } from '../hooks/useQueryTriggers';
import { AppThemeProvider } from '../theme/AppThemeProvider';
import { AppToaster } from './AppToaster';
import { OverlayHost } from './Overlay';

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const { queryClient } = useRuntime();
  useQueryTriggers();
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AppThemeProvider>
          <OverlayHost>{children}</OverlayHost>
          <AppToaster />
        </AppThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
