/** Bundles the pages' assets into the server package: `npm run build:web`. */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/waypost/portfolio/static');
const COMPRESSIBLE_EXTENSIONS = ['.css', '.js', '.json', '.svg'];
const HASH_SUFFIX = /-[A-Z0-9]{8}(?=\.\w+$)/;

const { outputFiles } = buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['styles/site.css'],
  outdir: OUTPUT_DIRECTORY,
  publicPath: '/static',
  entryNames: '[name]-[hash]',
  loader: { '.woff2': 'file' },
  bundle: true,
  minify: true,
  write: false,
});

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY);
const manifest: Record<string, string> = {};
for (const file of outputFiles) {
  const fileName = path.basename(file.path);
  manifest[fileName.replace(HASH_SUFFIX, '')] = fileName;
  writeFileSync(file.path, file.contents);
  if (COMPRESSIBLE_EXTENSIONS.includes(path.extname(fileName))) {
    writeFileSync(`${file.path}.gz`, gzipSync(file.contents));
  }
}
writeFileSync(path.join(OUTPUT_DIRECTORY, 'manifest.json'), JSON.stringify(manifest, null, 2));
