import type { UserScope } from '@/lib/session/userScope';

interface NetworkAccess {
  /** The phone has a connection, and the session has not ended. */
  canSend: boolean;
  canTransferPhotos: boolean;
}

export async function getNetworkAccess(scope: UserScope): Promise<NetworkAccess> {
  const connectionType = await scope.adapters.connectivity.getConnectionType();
  const canSend = connectionType !== 'none' && !scope.session.signal.aborted;
  const { isWifiOnlyUpload } = scope.preferenceStore.getState();
  return {
    canSend,
    canTransferPhotos: canSend && (connectionType === 'wifi' || !isWifiOnlyUpload),
  };
}
