import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { createInterface } from 'node:readline';

const LOG_DIRECTORY = 'test-results';
const LOG_PATH = `${LOG_DIRECTORY}/server.log`;

export interface ServerAddresses {
  apiUrl: string;
  fakesUrl: string;
}

export interface IsolatedServer extends ServerAddresses {
  databaseUrl: string;
  mediaUrl: string;
  apiPid: number;
  workerPid: number;
  stop(): Promise<void>;
}

/** Starts the real API, the worker and the fakes on a temporary database and free ports. */
export async function startIsolatedServer(
  options: { seed?: boolean } = {},
): Promise<IsolatedServer> {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const moduleArguments = ['dev.isolated_server', ...(options.seed ? ['--seed'] : [])];
  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', ...moduleArguments], {
    stdio: ['pipe', 'pipe', openSync(LOG_PATH, 'w')],
  });
  const exited = once(child, 'exit');

  async function stop(): Promise<void> {
    child.stdin?.end();
    await exited;
  }

  for await (const line of createInterface({ input: child.stdout! })) {
    return { ...(JSON.parse(line) as Omit<IsolatedServer, 'stop'>), stop };
  }
  throw new Error(`dev.isolated_server exited before it was ready; see ${LOG_PATH}`);
}
