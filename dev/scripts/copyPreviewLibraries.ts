import { cpSync } from 'node:fs';
import { basename } from 'node:path';

const LIBRARY_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sql.js/dist/sql-wasm.js',
  'sql.js/dist/sql-wasm.wasm',
];

/** Copies the libraries that the browser preview loads by script tag into its public directory. */
export function copyPreviewLibraries(): void {
  for (const file of LIBRARY_FILES) {
    cpSync(`node_modules/${file}`, `dev/public/vendor/${basename(file)}`);
  }
}
