import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import { copyPreviewLibraries } from '@dev/scripts/copyPreviewLibraries';
import { startIsolatedServer } from '@dev/testing/isolatedServer';
import { signInTestAccount } from '@dev/testing/testAccount';
import { context } from 'esbuild';

const PREVIEW_DIRECTORY = 'dev/dist';
const SEEDED_EMAIL = 'maya@example.com';

async function exportPreview(): Promise<void> {
  copyPreviewLibraries();
  await promisify(exec)('expo export --platform web --no-minify', {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves the browser preview and a seeded server, and returns the function that stops both. */
export default async function startPreviewAndServer(): Promise<() => Promise<void>> {
  const [server] = await Promise.all([startIsolatedServer({ seed: true }), exportPreview()]);
  const fileServer = await context({});
  const { port } = await fileServer.serve({
    host: '127.0.0.1',
    port: 0,
    servedir: PREVIEW_DIRECTORY,
    fallback: `${PREVIEW_DIRECTORY}/index.html`,
  });
  const { token, user } = await signInTestAccount(server, { email: SEEDED_EMAIL });

  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
  process.env.TEST_SERVER = JSON.stringify(server);
  process.env.SEEDED_SESSION = JSON.stringify({ token, user });
  return async () => {
    await fileServer.dispose();
    await server.stop();
  };
}
