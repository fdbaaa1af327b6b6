/** Exports the iOS and Android production bundles, and fails if one holds a module from dev/. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const DEV_MODULE_PATTERN = /^\/(server\/)?dev\//;
// Proves that the source map lists paths in the form that DEV_MODULE_PATTERN expects.
const EXPECTED_MODULE = '/src/registerApp.tsx';

function listBundledModules(platform: string): string[] {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(`${directory}/${fileName}`, 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

execSync('expo export --platform ios --platform android --source-maps', { stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  if (!modules.includes(EXPECTED_MODULE)) {
    throw new Error(`the ${platform} source map does not list ${EXPECTED_MODULE}`);
  }
  const devModules = modules.filter((path) => DEV_MODULE_PATTERN.test(path));
  if (devModules.length > 0)
    throw new Error(`the ${platform} bundle holds ${devModules.join(', ')}`);
  console.log(`${platform}: ${modules.length} modules, none from dev/`);
}
