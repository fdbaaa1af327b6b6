import type { PermissionResponse } from 'expo';

import type { Permission, PermissionStatus } from '../permission';

/** Only expo-media-library sets `accessPrivileges`. */
type ExpoPermissionResponse = PermissionResponse & {
  accessPrivileges?: 'all' | 'limited' | 'none';
};

interface ExpoPermissionMethods {
  get(): Promise<ExpoPermissionResponse>;
  request(): Promise<ExpoPermissionResponse>;
}

function toPermissionStatus(response: ExpoPermissionResponse): PermissionStatus {
  return response.accessPrivileges === 'limited' ? 'limited' : response.status;
}

/** Wraps an Expo module's `get…PermissionsAsync` and `request…PermissionsAsync` functions. */
export function createNativePermission({ get, request }: ExpoPermissionMethods): Permission {
  let hasRequested = false;
  return {
    async get() {
      const response = await get();
      const status = toPermissionStatus(response);
      // Android also reports `denied` once an "Only this time" grant has expired.
      return status === 'denied' && response.canAskAgain && !hasRequested ? 'undetermined' : status;
    },
    async request() {
      hasRequested = true;
      return toPermissionStatus(await request());
    },
  };
}
