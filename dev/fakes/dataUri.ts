const CHUNK_SIZE = 0x8000;

export function buildJpegDataUri(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    binary += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_SIZE));
  }
  return `data:image/jpeg;base64,${btoa(binary)}`;
}
