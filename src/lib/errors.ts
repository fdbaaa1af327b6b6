const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** An expected failure. The user's text is chosen by `code`; `message` is technical. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** The Waypost server answered with an error. */
export class ApiError extends AppError {
  constructor(
    readonly status: number,
    code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(code, message);
  }
}

/** No response of the Waypost server arrived. The request may or may not have been applied. */
export class NetworkError extends AppError {
  constructor(message: string) {
    super('network_unavailable', message);
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'unexpected';
}

/** Returns whether repeating the request would fail with the same status. */
export function hasPermanentStatus({ status }: ApiError): boolean {
  return status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
}
