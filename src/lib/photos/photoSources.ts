import { getAuthorizationHeaders } from '../api/transport';
import type { UserScope } from '../session/userScope';
import { getPhotoPath, MAX_EDGE_PX, type PhotoSize } from './photoFiles';

interface OwnPhotoReference {
  originalMediaKey: string;
  editedMediaKey: string | null;
}

/** The user's own photo by its keys, or any photo by its URL relative to the API. */
export type PhotoReference = OwnPhotoReference | { photoUrl: string };

interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

export function getDisplayedMediaKey(photo: OwnPhotoReference): string {
  return photo.editedMediaKey ?? photo.originalMediaKey;
}

function findLocalPhotoSource(
  scope: UserScope,
  photo: PhotoReference,
  size: PhotoSize,
): PhotoSource | undefined {
  if ('photoUrl' in photo) return undefined;
  const { files } = scope.adapters;
  const path = getPhotoPath(scope.userId, getDisplayedMediaKey(photo), size);
  return files.hasFile(path) ? { uri: files.getUri(path) } : undefined;
}

/** Returns the photo's local file if the phone has it, and otherwise its address on the server. */
export function getPhotoSource(
  scope: UserScope,
  photo: PhotoReference,
  size: PhotoSize,
): PhotoSource {
  const path = 'photoUrl' in photo ? photo.photoUrl : `/media/${getDisplayedMediaKey(photo)}`;
  const query = size === 'full' ? '' : `?maxEdgePx=${MAX_EDGE_PX[size]}`;
  return (
    findLocalPhotoSource(scope, photo, size) ?? {
      uri: `${scope.adapters.apiUrl}${path}${query}`,
      headers: getAuthorizationHeaders(scope.session.token),
    }
  );
}
