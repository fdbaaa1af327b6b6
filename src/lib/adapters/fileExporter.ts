import type { TransferOptions } from './fileStore';

export interface DownloadProgress {
  bytesWritten: number;
  /** -1 if the response has no Content-Length. */
  totalBytes: number;
}

export interface DownloadOptions extends TransferOptions {
  onProgress: (progress: DownloadProgress) => void;
}

/** Holds one export archive, in the cache directory. */
export interface FileExporter {
  /** Streams `url` to disk and returns the file's URI. Rejects unless the status is 2xx. */
  downloadArchive(url: string, options: DownloadOptions): Promise<string>;
  deleteArchive(): Promise<void>;
}
