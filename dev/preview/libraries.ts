import type { InitSqlJsStatic, SqlJsStatic } from 'sql.js';

declare const initSqlJs: InitSqlJsStatic;
declare const CanvasKitInit: (options: { locateFile: typeof locateFile }) => Promise<unknown>;

function locateFile(fileName: string): string {
  return `/vendor/${fileName}`;
}

function loadScript(src: string): Promise<unknown> {
  return new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });
}

/** Loads the WebAssembly builds of Skia and SQLite that `copyPreviewLibraries` provides. */
export async function loadPreviewLibraries(): Promise<SqlJsStatic> {
  await Promise.all(['canvaskit.js', 'sql-wasm.js'].map(locateFile).map(loadScript));
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit({ locateFile }) });
  return initSqlJs({ locateFile });
}
