/** The binary formats of WebAuthn, for ES256 keys. */

export type Bytes = Uint8Array<ArrayBuffer>;

export function concatBytes(...parts: Iterable<number>[]): Bytes {
  return Uint8Array.from(parts.flatMap((part) => [...part]));
}

export function encodeUtf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}

export function encodeBase64Url(bytes: Bytes): string {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** `text` must be shorter than 24 bytes. */
function encodeCborText(text: string): Bytes {
  return concatBytes([0x60 + text.length], encodeUtf8(text));
}

/** `bytes` must have a length from 24 to 255. */
function encodeCborBytes(bytes: Bytes): Bytes {
  return concatBytes([0x58, bytes.length], bytes);
}

/** Encodes an uncompressed point as the CBOR map {kty: EC2, alg: ES256, crv: P-256, x, y}. */
export function encodeCoseKey(point: Bytes): Bytes {
  return concatBytes(
    [0xa5, 0x01, 0x02, 0x03, 0x26, 0x20, 0x01],
    [0x21, ...encodeCborBytes(point.slice(1, 33))],
    [0x22, ...encodeCborBytes(point.slice(33))],
  );
}

/** Encodes the CBOR map {fmt: "none", attStmt: {}, authData}. */
export function encodeAttestationObject(authenticatorData: Bytes): Bytes {
  return concatBytes(
    [0xa3],
    [...encodeCborText('fmt'), ...encodeCborText('none')],
    [...encodeCborText('attStmt'), 0xa0],
    [...encodeCborText('authData'), ...encodeCborBytes(authenticatorData)],
  );
}

function encodeDerInteger(unsignedBytes: Bytes): Bytes {
  const magnitude = unsignedBytes.slice(unsignedBytes.findIndex((byte) => byte !== 0));
  const content = magnitude[0]! < 0x80 ? magnitude : concatBytes([0], magnitude);
  return concatBytes([0x02, content.length], content);
}

/** Converts WebCrypto's signature, r followed by s, to an ASN.1 DER sequence. */
export function encodeDerSignature(signature: Bytes): Bytes {
  const content = concatBytes(
    encodeDerInteger(signature.slice(0, 32)),
    encodeDerInteger(signature.slice(32)),
  );
  return concatBytes([0x30, content.length], content);
}
