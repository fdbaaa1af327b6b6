import type { Adapters } from '@/lib/adapters/adapters';
import type { ConnectionType, Connectivity } from '@/lib/adapters/connectivity';

/** Handles a request in place of the network. `forward` sends it to the real server. */
export type RequestInterceptor = (
  request: Request,
  forward: () => Promise<Response>,
) => Promise<Response>;

export interface FakeConnectivity extends Connectivity {
  /** The phone's network, for API calls and uploads. It fails while there is no connection. */
  fetch: Adapters['fetch'];
  setConnectionType(connectionType: ConnectionType): void;
  setInterceptor(interceptor: RequestInterceptor | null): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(connectionType: ConnectionType) => void>();
  let currentType: ConnectionType = 'wifi';
  let currentInterceptor: RequestInterceptor | null = null;

  return {
    getConnectionType: async () => currentType,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async fetch(request, options) {
      if (currentType === 'none') throw new TypeError('Network request failed');
      const forward = (): Promise<Response> => fetch(request, options);
      return currentInterceptor ? currentInterceptor(request, forward) : forward();
    },
    setConnectionType(connectionType) {
      currentType = connectionType;
      listeners.forEach((listener) => listener(connectionType));
    },
    setInterceptor(interceptor) {
      currentInterceptor = interceptor;
    },
  };
}
