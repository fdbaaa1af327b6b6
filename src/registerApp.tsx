import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { getSyncEngine } from '@/features/sync';
import type { Adapters } from '@/lib/adapters/adapters';
import { createRuntime, type Runtime, RuntimeContext } from '@/lib/runtime';

/** Runs without a React tree when the system starts the app in the background. */
async function runBackgroundTask({ sessionStore }: Runtime): Promise<void> {
  await sessionStore.getState().restoreSession();
  const { scope } = sessionStore.getState();
  if (scope) await getSyncEngine(scope).syncNow();
}

export function registerApp(adapters: Adapters): void {
  const runtime = createRuntime(adapters);
  const routes = require.context('./app');

  function App(): ReactNode {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeContext>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  adapters.backgroundTask
    .register(() => runBackgroundTask(runtime))
    .catch(adapters.crashReporter.recordError);
  registerRootComponent(App);
}
