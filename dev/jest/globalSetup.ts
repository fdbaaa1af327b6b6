import { startIsolatedServer } from '../testing/isolatedServer';

export default async function startServer() {
  globalThis.isolatedServer = await startIsolatedServer();
  process.env.TEST_SERVER = JSON.stringify(globalThis.isolatedServer);
}
