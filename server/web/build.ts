/** Bundles the pages' assets into the server package: `npm run build:web`. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

import { generateMapCells } from './generators/mapCells';
import { generateWorldMap } from './generators/worldMap';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/waypost/portfolio/static');
const MANIFEST_PATH = path.join(OUTPUT_DIRECTORY, 'manifest.json');
const COMPRESSIBLE_EXTENSIONS = ['.css', '.js', '.json', '.svg'];
const HASH_SUFFIX = /-\w{8}(?=\.\w+$)/;
// Map data takes seconds to generate, so it is kept until one of these files changes.
const DATA_INPUTS = [
  '../../package-lock.json',
  'map/cells.ts',
  ...readdirSync(path.join(__dirname, 'generators')).map((name) => `generators/${name}`),
];

const dataHash = createHash('sha256')
  .update(Buffer.concat(DATA_INPUTS.map((input) => readFileSync(path.join(__dirname, input)))))
  .digest('hex')
  .slice(0, 8);

const { outputFiles } = buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['tripPage.ts', 'styles/site.css', 'images/*.svg'],
  outdir: OUTPUT_DIRECTORY,
  publicPath: '/static',
  entryNames: '[name]-[hash]',
  // Shared chunks all have the name "chunk", so their manifest keys keep the hash.
  chunkNames: '[name].[hash]',
  loader: { '.woff2': 'file', '.svg': 'copy', '.png': 'empty' },
  define: { MAP_DATA_HASH: JSON.stringify(dataHash) },
  target: ['chrome120', 'firefox121', 'safari17'],
  format: 'esm',
  bundle: true,
  splitting: true,
  minify: true,
  write: false,
});

function writeAsset(fileName: string, content: string | Uint8Array): void {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  writeFileSync(filePath, content);
  if (COMPRESSIBLE_EXTENSIONS.includes(path.extname(fileName))) {
    writeFileSync(`${filePath}.gz`, gzipSync(content));
  }
}

function writeMapData(): void {
  for (const [fileName, content] of Object.entries({
    ...generateMapCells(),
    ...generateWorldMap(),
  })) {
    const { name, ext } = path.parse(fileName);
    writeAsset(`${name}-${dataHash}${ext}`, content);
  }
}

function writeManifest(): void {
  const entries = readdirSync(OUTPUT_DIRECTORY)
    .filter((fileName) => !fileName.endsWith('.gz'))
    .map((fileName) => [fileName.replace(HASH_SUFFIX, ''), fileName]);
  writeFileSync(MANIFEST_PATH, JSON.stringify(Object.fromEntries(entries), null, 2));
}

const isMapDataCurrent =
  existsSync(MANIFEST_PATH) && readFileSync(MANIFEST_PATH).includes(dataHash);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const fileName of readdirSync(OUTPUT_DIRECTORY)) {
  if (!fileName.includes(dataHash)) rmSync(path.join(OUTPUT_DIRECTORY, fileName));
}
for (const file of outputFiles) writeAsset(path.basename(file.path), file.contents);
if (!isMapDataCurrent) writeMapData();
writeManifest();
