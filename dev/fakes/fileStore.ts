import type { Adapters } from '@/lib/adapters/adapters';
import type { FileStore } from '@/lib/adapters/fileStore';

import { buildJpegDataUri } from './dataUri';

export interface InMemoryFileStore extends FileStore {
  listPaths(): string[];
  /** At 0, every write fails as it does on a full disk. */
  setAvailableBytes(byteCount: number): void;
}

async function readUri(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** Holds each file as a data URI, which browsers display and `fetch` reads. */
export function createInMemoryFileStore(sendRequest: Adapters['fetch']): InMemoryFileStore {
  const urisByPath = new Map<string, string>();
  let availableBytes = Number.MAX_SAFE_INTEGER;

  function getUri(path: string): string {
    return urisByPath.get(path) ?? `missing:${path}`;
  }

  function listPathsIn(directoryPath: string): string[] {
    return [...urisByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  function requireDiskSpace(): void {
    if (availableBytes === 0) throw new Error('ENOSPC: no space left on device');
  }

  return {
    getUri,
    readUri,
    hasFile: (path) => urisByPath.has(path),
    getAvailableBytes: () => availableBytes,
    async writeTemporaryFile(bytes) {
      requireDiskSpace();
      return buildJpegDataUri(bytes);
    },
    deleteTemporaryFile: async () => undefined,
    async moveFile(uri, path) {
      requireDiskSpace();
      urisByPath.set(path, uri);
    },
    deleteDirectory: async (directoryPath) =>
      listPathsIn(directoryPath).forEach((path) => urisByPath.delete(path)),
    async uploadFile(path, url, { headers, signal }) {
      const body = await readUri(getUri(path));
      return sendRequest(new Request(url, { method: 'PUT', headers, body }), { signal });
    },
    listPaths: () => [...urisByPath.keys()],
    setAvailableBytes(byteCount) {
      availableBytes = byteCount;
    },
  };
}
