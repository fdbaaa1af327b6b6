import type { ApiSchemas } from '../api/types';

/**
 * Each method shows the system's passkey sheet, and resolves with null if the user cancels.
 * It rejects with AppError `passkey_missing`, `passkey_exists` or `passkey_unavailable`.
 */
export interface Passkeys {
  isAvailable: boolean;
  createCredential(
    options: ApiSchemas['PasskeyCreationOptions'],
  ): Promise<ApiSchemas['PasskeyRegistrationInput'] | null>;
  getAssertion(
    options: ApiSchemas['PasskeyRequestOptions'],
  ): Promise<ApiSchemas['PasskeyAssertionInput'] | null>;
}
