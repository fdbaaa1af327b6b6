export const NETWORK_FAULTS = [
  'lostRequest',
  'lostResponse',
  'serverErrorBeforeCommit',
  'serverErrorAfterCommit',
  'expiredToken',
  'captivePortal',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** Sees each response of the real server, whether or not it reaches the phone. */
type ResponseObserver = (request: Request, response: Response) => Promise<void>;

export interface FaultyNetwork {
  sendRequest(request: Request): Promise<Response>;
  /** Lets `passCount` requests pass, and applies `fault` to the one after them. */
  scheduleFault(fault: NetworkFault, passCount: number): void;
  clearFaults(): void;
}

/** Returns a response as the Waypost server would send it. */
export function buildServerResponse(status: number, body: object): Response {
  return new Response(JSON.stringify(body), {
    status,
    // `Date.now` may be a phone's wrong clock here.
    headers: { 'X-Server-Time': String(new Date().getTime()) },
  });
}

/** Returns the outcome of `request` under `fault`. `forward` sends it to the real server. */
export async function applyNetworkFault(
  fault: NetworkFault,
  request: Request,
  forward: () => Promise<Response>,
): Promise<Response> {
  if (fault === 'lostResponse' || fault === 'serverErrorAfterCommit') await forward();
  switch (fault) {
    case 'lostRequest':
    case 'lostResponse':
      throw new TypeError('Network request failed');
    case 'serverErrorBeforeCommit':
    case 'serverErrorAfterCommit':
      return buildServerResponse(500, { code: 'internal_error', message: 'injected fault' });
    case 'expiredToken':
      request.headers.set('Authorization', 'Bearer expired');
      return forward();
    case 'captivePortal':
      return new Response('<html>Welcome to the hotel</html>', { status: 200 });
  }
}

/** Requests ignore their abort signal: one that has left the phone still reaches the server. */
export function createFaultyNetwork(observeResponse: ResponseObserver): FaultyNetwork {
  let upcomingFaults: (NetworkFault | undefined)[] = [];

  return {
    sendRequest(request) {
      async function forward(): Promise<Response> {
        const response = await fetch(request);
        await observeResponse(request, response);
        return response;
      }
      const fault = upcomingFaults.shift();
      return fault ? applyNetworkFault(fault, request, forward) : forward();
    },
    scheduleFault(fault, passCount) {
      upcomingFaults[passCount] = fault;
    },
    clearFaults() {
      upcomingFaults = [];
    },
  };
}
