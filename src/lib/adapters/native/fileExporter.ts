import { File, Paths } from 'expo-file-system';

import type { FileExporter } from '../fileExporter';

function getArchiveFile(): File {
  return new File(Paths.cache, 'waypost-export.zip');
}

export function createNativeFileExporter(): FileExporter {
  return {
    async downloadArchive(url, options) {
      // Unlike File.downloadFileAsync, a task continues while iOS suspends the app.
      const task = File.createDownloadTask(url, getArchiveFile(), options);
      const file = await task.downloadAsync().finally(() => task.release());
      if (!file) throw new Error('the download task ended without a file');
      return file.uri;
    },
    async deleteArchive() {
      const file = getArchiveFile();
      if (file.exists) file.delete();
    },
  };
}
