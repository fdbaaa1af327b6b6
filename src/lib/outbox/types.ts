export type OutboxItemKind =
  'upsertTrip' | 'upsertSpot' | 'uploadMedia' | 'deleteSpot' | 'deleteTrip' | 'submitPostcard';

/** Names a row. The request's body is read from that row when the item is sent. */
export interface OutboxPayload {
  /** The id of the trip, spot or postcard, or the media key. */
  recordId: string;
  tripId: string | null;
  spotId: string | null;
}

export interface OutboxItem {
  id: string;
  kind: OutboxItemKind;
  payload: OutboxPayload;
  /** Increases in creation order. */
  sequence: number;
  /** The item waits for its trip's creation or for its own media. */
  isBlocked: boolean;
  attempts: number;
  /** Epoch milliseconds. Null marks an error that no timer retries. */
  nextAttemptAt: number | null;
  /** The error code of the last attempt. */
  lastError: string | null;
  /** Repeating the request would fail again, so only the user retries the item. */
  isErrorPermanent: boolean;
}
