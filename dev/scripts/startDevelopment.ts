import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { API_PORT } from '../ports';
import { copyPreviewLibraries } from './copyPreviewLibraries';

const PYTHON = 'poetry -C server run python';

/** Returns the address at which phones on the same network reach this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return lanAddress?.address ?? '127.0.0.1';
}

function runOrExit(command: string): void {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

if (spawnSync(`${PYTHON} -c "import waypost, aiosmtpd"`, { shell: true }).status !== 0) {
  console.error('Install Poetry, then the server’s packages: poetry -C server install');
  process.exit(1);
}
runOrExit(`${PYTHON} -m dev.prepare`);
runOrExit('npm run --silent build:web');
copyPreviewLibraries();

const serverEnvironment = {
  API_HOST: '0.0.0.0',
  PUBLIC_BASE_URL: `http://${findLanAddress()}:${API_PORT}`,
  ...process.env,
};
const server = concurrently(
  ['api', 'worker', 'fakes'].map((name) => ({
    name,
    command: `${PYTHON} -m dev.${name}`,
    env: serverEnvironment,
  })),
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

// The app's build settings load after the server has started, which must keep using its fakes.
if (existsSync('.env')) process.loadEnvFile('.env');
// Metro gets the terminal, for its QR code and key commands.
const metro = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client'],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  },
);

metro.on('exit', () => server.commands.forEach((command) => command.kill()));
server.result
  .catch(() => {
    process.exitCode = 1;
  })
  .finally(() => metro.kill());
