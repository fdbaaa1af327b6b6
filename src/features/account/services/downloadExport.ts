import type { DownloadOptions } from '@/lib/adapters/fileExporter';
import { getAuthorizationHeaders } from '@/lib/api/transport';
import { AppError, NetworkError } from '@/lib/errors';
import type { UserScope } from '@/lib/session/userScope';

/** Downloads the user's archive and returns its URI. A failure leaves no partial file. */
export async function downloadExport(
  { adapters, api, session }: UserScope,
  { signal, onProgress }: Omit<DownloadOptions, 'headers'>,
): Promise<string> {
  const { apiUrl, fileExporter, files } = adapters;
  // The native download exposes no headers, so this detects a captive portal or an expired session.
  await api.GET('/me');
  await fileExporter.deleteArchive();
  const availableBytes = files.getAvailableBytes();
  const storageController = new AbortController();
  try {
    return await fileExporter.downloadArchive(`${apiUrl}/me/export`, {
      headers: getAuthorizationHeaders(session.token),
      signal: AbortSignal.any([signal, session.signal, storageController.signal]),
      onProgress(progress) {
        if (progress.totalBytes > availableBytes) storageController.abort();
        else onProgress(progress);
      },
    });
  } catch (error) {
    await fileExporter.deleteArchive();
    throw storageController.signal.aborted
      ? new AppError('storage_full', `archive size exceeds availableBytes ${availableBytes}`)
      : new NetworkError(`export download failed: ${String(error)}`);
  }
}
