import { startIsolatedServer } from '../../dev/testing/isolatedServer';

/** Starts one server for all workers, and returns the teardown function. */
export default async function startServer(): Promise<() => Promise<void>> {
  const { apiUrl, fakesUrl, stop } = await startIsolatedServer();
  process.env.TEST_SERVER_ADDRESSES = JSON.stringify({ apiUrl, fakesUrl });
  return stop;
}
