import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export function createNativeFileStore(): FileStore {
  return {
    getUri: (path) => getFile(path).uri,
    hasFile: (path) => getFile(path).exists,
    getAvailableBytes: () => Paths.availableDiskSpace,
    readUri: (uri) => new File(uri).bytes(),
    async writeTemporaryFile(bytes) {
      const file = new File(Paths.cache, `${randomUUID()}.jpg`);
      file.write(bytes);
      return file.uri;
    },
    deleteTemporaryFile: (uri) => deleteIfPresent(new File(uri)),
    async moveFile(uri, path) {
      const destination = getFile(path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).move(destination, { overwrite: true });
    },
    deleteDirectory: (path) => deleteIfPresent(new Directory(Paths.document, path)),
    async uploadFile(path, url, options) {
      const result = await getFile(path).upload(url, { ...options, httpMethod: 'PUT' });
      return new Response(result.body || null, { status: result.status, headers: result.headers });
    },
  };
}
