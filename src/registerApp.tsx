import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Adapters } from '@/lib/adapters/adapters';
import { createRuntime, RuntimeContext } from '@/lib/runtime';

import { runBackgroundTask } from './runBackgroundTask';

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
