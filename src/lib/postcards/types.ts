import type { ApiSchemas } from '../api/types';

/** An order that the server has accepted. */
export type Postcard = ApiSchemas['PostcardOutput'];

/** All that the sender chooses. An unused field is an empty string. */
export type PostcardContent = Required<Omit<ApiSchemas['PostcardInput'], 'id'>>;

/** The server's answer when it created no order. */
export interface PostcardRejection {
  code: string;
  /** The reason for each invalid field. */
  fields: Partial<Record<keyof PostcardContent, string>>;
}

export interface PostcardDraft {
  /** Also the id of the order, which makes a repeated request idempotent. */
  id: string;
  /** Null if the spot had been deleted when the draft was saved. */
  tripId: string | null;
  content: PostcardContent;
  /** The server may have the order, so `content` is frozen until it responds. */
  isSending: boolean;
  rejection: PostcardRejection | null;
  rejectionCount: number;
}
