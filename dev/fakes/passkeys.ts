import type { Passkeys } from '@/lib/adapters/passkeys';
import { AppError } from '@/lib/errors';

import {
  type Bytes,
  concatBytes,
  encodeAttestationObject,
  encodeBase64Url,
  encodeCoseKey,
  encodeDerSignature,
  encodeUtf8,
} from './webauthnEncoding';

const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const USER_PRESENT_AND_VERIFIED_FLAGS = 0x05;
const ATTESTED_CREDENTIAL_FLAG = 0x40;
// Synced passkeys report a constant signature count of 0.
const SIGNATURE_COUNT = new Uint8Array(4);
const AAGUID = new Uint8Array(16);
const CREDENTIAL_ID_LENGTH = 16;

/** A software authenticator. It signs with the passkey that it created last. */
export interface FakePasskeys extends Passkeys {
  origin: string;
  shouldCancel: boolean;
}

async function computeSha256(bytes: Bytes): Promise<Bytes> {
  return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
}

async function buildAuthenticatorData(relyingPartyId: string, extraFlags = 0): Promise<Bytes> {
  const flags = USER_PRESENT_AND_VERIFIED_FLAGS | extraFlags;
  return concatBytes(await computeSha256(encodeUtf8(relyingPartyId)), [flags], SIGNATURE_COUNT);
}

export function createFakePasskeys(): FakePasskeys {
  const credentials: { id: string; privateKey: CryptoKey }[] = [];

  function buildClientData(type: string, challenge: string): Bytes {
    return encodeUtf8(JSON.stringify({ type, challenge, origin: fake.origin }));
  }

  const fake: FakePasskeys = {
    isAvailable: true,
    origin: 'https://localhost',
    shouldCancel: false,

    async createCredential({ rp, challenge, excludeCredentials }) {
      if (fake.shouldCancel) return null;
      if (credentials.some(({ id }) => excludeCredentials.some((excluded) => excluded.id === id))) {
        throw new AppError('passkey_exists', 'excludeCredentials lists a stored credential');
      }
      const { publicKey, privateKey } = await crypto.subtle.generateKey(ES256, false, ['sign']);
      const idBytes = crypto.getRandomValues(new Uint8Array(CREDENTIAL_ID_LENGTH));
      const id = encodeBase64Url(idBytes);
      credentials.push({ id, privateKey });
      const authenticatorData = concatBytes(
        await buildAuthenticatorData(rp.id, ATTESTED_CREDENTIAL_FLAG),
        AAGUID,
        [0, CREDENTIAL_ID_LENGTH],
        idBytes,
        encodeCoseKey(new Uint8Array(await crypto.subtle.exportKey('raw', publicKey))),
      );
      const response = {
        clientDataJSON: encodeBase64Url(buildClientData('webauthn.create', challenge)),
        attestationObject: encodeBase64Url(encodeAttestationObject(authenticatorData)),
      };
      return { type: 'public-key', id, rawId: id, response };
    },

    async getAssertion({ rpId, challenge }) {
      if (fake.shouldCancel) return null;
      const credential = credentials.at(-1);
      if (!credential) throw new AppError('passkey_missing', 'no credential is stored');
      const clientData = buildClientData('webauthn.get', challenge);
      const authenticatorData = await buildAuthenticatorData(rpId);
      const signedData = concatBytes(authenticatorData, await computeSha256(clientData));
      const signature = await crypto.subtle.sign(ES256, credential.privateKey, signedData);
      const response = {
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(encodeDerSignature(new Uint8Array(signature))),
      };
      return { type: 'public-key', id: credential.id, rawId: credential.id, response };
    },
  };
  return fake;
}
