import type { ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { type ReactNode, useEffect } from 'react';

import { useAdapters } from '@/lib/runtime';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { strings } from '@/shared/constants/strings';
import { AppThemeProvider } from '@/shared/theme/AppThemeProvider';

/** Replaces the root layout after a render error. `retry` mounts it again on its first screen. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { apiUrl, crashReporter, sharing } = useAdapters();
  const { crash, support } = strings.settings;
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  return (
    <AppThemeProvider>
      <Screen>
        <ScrollArea>
          <EmptyState icon={Compass} title={crash.title} message={crash.message}>
            <Button label={crash.restart} onPress={retry} />
            <Button
              variant="link"
              label={support}
              onPress={() => sharing.openUrl(`${apiUrl}/support`).catch(crashReporter.recordError)}
            />
          </EmptyState>
        </ScrollArea>
      </Screen>
    </AppThemeProvider>
  );
}
