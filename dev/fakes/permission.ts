import type { Permission, PermissionStatus } from '@/lib/adapters/permission';

export interface FakePermission extends Permission {
  /** Changes the status, as the device settings do. */
  setStatus(status: PermissionStatus): void;
  /** Sets the user's response to the system prompt. The default is `granted`. */
  setPromptResponse(status: PermissionStatus): void;
}

export function createFakePermission(
  initialStatus: PermissionStatus = 'undetermined',
): FakePermission {
  let currentStatus = initialStatus;
  let promptResponse: PermissionStatus = 'granted';
  return {
    get: async () => currentStatus,
    async request() {
      if (currentStatus === 'undetermined') currentStatus = promptResponse;
      return currentStatus;
    },
    setStatus(status) {
      currentStatus = status;
    },
    setPromptResponse(status) {
      promptResponse = status;
    },
  };
}
