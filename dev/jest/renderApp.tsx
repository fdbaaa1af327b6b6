import { configure, renderRouter, screen, userEvent } from 'expo-router/testing-library';

import { createRuntime, RuntimeContext } from '@/lib/runtime';

import type { FakeAdapters } from '../fakes/createFakeAdapters';

// The router's mock of Reanimated lacks functions that the list and toast libraries call.
jest.dontMock('react-native-reanimated');
// An import would be hoisted, and would bind the toast library to that mock.
const { toast } = jest.requireActual('sonner-native');
configure({ asyncUtilTimeout: 20_000 });

export { screen };

/** Starts the whole app on `phone`. To restart it, await `stopApp` and call this again. */
export function renderApp(phone: FakeAdapters, initialUrl = '/') {
  const runtime = createRuntime(phone);
  const { unmount } = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  // renderRouter installs fake timers, and the real server answers outside any act() scope.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  async function stopApp() {
    runningApps.delete(stopApp);
    // Toasts and their timers are global, and would outlive the app.
    toast.dismiss();
    unmount();
    await runtime.sessionStore.getState().scope?.close();
  }

  runningApps.add(stopApp);
  return { runtime, stopApp };
}

const runningApps = new Set<() => Promise<void>>();

afterEach(() => Promise.all([...runningApps].map((stopApp) => stopApp())));

/** Waits for an enabled control with the accessible `name`, and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits for the field with `label`, and replaces its text. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
