import { storePhoto } from '@/lib/photos/photoFiles';
import { uploadPhoto } from '@/lib/photos/photoTransfers';
import type { UserScope } from '@/lib/session/userScope';

/** Compresses and uploads the image at `sourceUri`, and returns its media key. */
export async function uploadAvatar(scope: UserScope, sourceUri: string): Promise<string> {
  const { mediaKey } = await storePhoto(scope, sourceUri);
  await uploadPhoto(scope, mediaKey);
  return mediaKey;
}
