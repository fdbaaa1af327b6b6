import { readData } from '../api/client';
import { getAuthorizationHeaders, sendRequest } from '../api/transport';
import { AppError, NetworkError } from '../errors';
import type { UserScope } from '../session/userScope';
import { getPhotoPath, MAX_EDGE_PX, type PhotoSize } from './photoFiles';

const UPLOAD_TIMEOUT_MS = 300_000;

export async function uploadPhoto(scope: UserScope, mediaKey: string): Promise<void> {
  const { files, apiUrl } = scope.adapters;
  const path = getPhotoPath(scope.userId, mediaKey, 'full');
  if (!files.hasFile(path))
    throw new AppError('photo_file_missing', `media ${mediaKey} has no file`);
  const headers = { ...getAuthorizationHeaders(scope.session.token), 'Content-Type': 'image/jpeg' };
  await sendRequest(
    (signal) => files.uploadFile(path, `${apiUrl}/media/${mediaKey}`, { headers, signal }),
    UPLOAD_TIMEOUT_MS,
    scope.session,
  );
}

async function downloadPhoto(
  scope: UserScope,
  mediaKey: string,
  size: PhotoSize,
): Promise<Uint8Array> {
  const query = size === 'full' ? {} : { maxEdgePx: MAX_EDGE_PX[size] };
  const call = scope.api.GET('/media/{key}', {
    params: { path: { key: mediaKey }, query },
    parseAs: 'arrayBuffer',
  });
  const bytes = new Uint8Array(await readData(call));
  // On Android, Expo's fetch resolves with a partial body if the connection breaks.
  const contentLength = Number((await call).response.headers.get('Content-Length'));
  if (bytes.length < contentLength) {
    throw new NetworkError(`media ${mediaKey} has ${bytes.length} of ${contentLength} bytes`);
  }
  return bytes;
}

/** Returns the URI of the photo's local file, which is downloaded first if it is absent. */
export async function ensurePhotoFile(
  scope: UserScope,
  mediaKey: string,
  size: PhotoSize,
): Promise<string> {
  const { files } = scope.adapters;
  const path = getPhotoPath(scope.userId, mediaKey, size);
  if (!files.hasFile(path)) {
    const bytes = await downloadPhoto(scope, mediaKey, size);
    await files.moveFile(await files.writeTemporaryFile(bytes), path);
  }
  return files.getUri(path);
}
