import type { Position } from '@/lib/geometry';
import { parsePhotoPosition } from '@/lib/photos/photoPosition';
import type { UserScope } from '@/lib/session/userScope';

/** Returns the asset's valid position, or null, without downloading its file. */
export async function readAssetPosition(
  scope: UserScope,
  assetId: string,
): Promise<Position | null> {
  // Android rejects the call if the user granted access to photos but not to their locations.
  const position = await scope.adapters.photoLibrary.getAssetPosition(assetId).catch(() => null);
  return position && parsePhotoPosition(position);
}
