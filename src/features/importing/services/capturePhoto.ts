import type { ViewfinderHandle } from '@/lib/adapters/camera';
import type { DeviceLocation } from '@/lib/adapters/deviceLocation';
import type { Position } from '@/lib/geometry';
import { requireDiskSpace } from '@/lib/photos/diskSpace';
import type { UserScope } from '@/lib/session/userScope';

import type { CameraCapture } from '../types';

/** After this, Describe offers the ways to add a location. */
const POSITION_TIMEOUT_MS = 5000;

async function findDevicePosition(location: DeviceLocation): Promise<Position | null> {
  if ((await location.permission.get()) !== 'granted') return null;
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  return Promise.race([location.getCurrentPosition(), timeout]).finally(() => clearTimeout(timer));
}

/** Takes a photo, and starts to look up the position without waiting for it. */
export async function capturePhoto(
  scope: UserScope,
  viewfinder: ViewfinderHandle,
): Promise<CameraCapture> {
  requireDiskSpace(scope);
  const takenAtMs = Date.now();
  const positionPromise = findDevicePosition(scope.adapters.location).catch(() => null);
  return { uri: await viewfinder.takePhoto(), takenAtMs, positionPromise };
}
