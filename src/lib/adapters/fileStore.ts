export interface TransferOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Files in the document directory. Paths are relative to it, because it moves on iOS updates. */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): boolean;
  getAvailableBytes(): number;
  /** Reads any file that the app may open, inside the document directory or not. */
  readUri(uri: string): Promise<Uint8Array>;
  /** Writes `bytes` to a new JPEG file in the cache, and returns its URI. */
  writeTemporaryFile(bytes: Uint8Array): Promise<string>;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Moves the temporary file at `uri` to `path`, so that no partial file is ever at `path`. */
  moveFile(uri: string, path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Sends the file as the body of a PUT request. Resolves on any HTTP status. */
  uploadFile(path: string, url: string, options: TransferOptions): Promise<Response>;
}
