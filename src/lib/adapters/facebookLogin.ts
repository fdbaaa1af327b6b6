import type { ApiSchemas } from '../api/types';

export type FacebookCredential =
  ApiSchemas['FacebookAccessTokenInput'] | ApiSchemas['FacebookLimitedLoginInput'];

export interface FacebookLogin {
  /** Whether the build has Facebook's keys. */
  isAvailable: boolean;
  /**
   * Shows Facebook's dialog, and calls `requestNonce` first if that is a Limited Login.
   * Resolves with null if the user cancels. Rejects with AppError `facebook_unavailable`.
   */
  logIn(requestNonce: () => Promise<string>): Promise<FacebookCredential | null>;
}
