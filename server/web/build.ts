/** Bundles the pages' assets into the server package: `npm run build:web`. */
import { createHash } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

import { generateMapCells } from './generators/mapCells';
import { generateWorldMap } from './generators/worldMap';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/waypost/portfolio/static');
const COMPRESSIBLE_EXTENSIONS = ['.css', '.js', '.json', '.svg'];
const HASH_SUFFIX = /-\w{8}(?=\.\w+$)/;

const generatedFiles = Object.entries({ ...generateMapCells(), ...generateWorldMap() });
const dataHash = createHash('sha256').update(generatedFiles.join()).digest('hex').slice(0, 8);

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

const manifest: Record<string, string> = {};

function writeAsset(fileName: string, content: string | Uint8Array): void {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  manifest[fileName.replace(HASH_SUFFIX, '')] = fileName;
  writeFileSync(filePath, content);
  if (COMPRESSIBLE_EXTENSIONS.includes(path.extname(fileName))) {
    writeFileSync(`${filePath}.gz`, gzipSync(content));
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY);
for (const file of outputFiles) writeAsset(path.basename(file.path), file.contents);
for (const [fileName, content] of generatedFiles) {
  const { name, ext } = path.parse(fileName);
  writeAsset(`${name}-${dataHash}${ext}`, content);
}
writeFileSync(path.join(OUTPUT_DIRECTORY, 'manifest.json'), JSON.stringify(manifest, null, 2));
