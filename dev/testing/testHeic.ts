import { buildExifPayload, type TestPhotoOptions } from './testPhotos';

const EXIF_ITEM_ID = 1;
const EXIF_HEADER_LENGTH = 6;
const BOX_HEADER_LENGTH = 8;

function encodeUint(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function buildBox(type: string, ...parts: (Buffer | string)[]): Buffer {
  const payload = Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
  );
  return Buffer.concat([
    encodeUint(BOX_HEADER_LENGTH + payload.length, 4),
    Buffer.from(type),
    payload,
  ]);
}

function buildFullBox(type: string, version: number, ...parts: (Buffer | string)[]): Buffer {
  return buildBox(type, encodeUint(version, 1), encodeUint(0, 3), ...parts);
}

function buildHeader(exifOffset: number, exifLength: number): Buffer {
  const [itemId, zero, one] = [encodeUint(EXIF_ITEM_ID, 2), encodeUint(0, 2), encodeUint(1, 2)];
  const itemInfo = buildFullBox('iinf', 0, one, buildFullBox('infe', 2, itemId, zero, 'Exif\0'));
  // Offsets and lengths of 4 bytes, then one item with one extent.
  const extent = [encodeUint(exifOffset, 4), encodeUint(exifLength, 4)];
  const itemLocations = buildFullBox('iloc', 0, '\x44\0', one, itemId, zero, one, ...extent);
  const rotation = buildBox('iprp', buildBox('ipco', buildBox('irot', '\x03')));
  return Buffer.concat([
    buildBox('ftyp', 'heic', encodeUint(0, 4), 'mif1heic'),
    buildFullBox('meta', 0, itemInfo, itemLocations, rotation),
  ]);
}

/** Returns the data URI of a HEIC container with EXIF and a quarter-turn, but without pixels. */
export function buildRotatedHeicUri(options: TestPhotoOptions): string {
  const mediaData = buildBox('mdat', encodeUint(EXIF_HEADER_LENGTH, 4), buildExifPayload(options));
  const exifOffset = buildHeader(0, 0).length + BOX_HEADER_LENGTH;
  const header = buildHeader(exifOffset, mediaData.length - BOX_HEADER_LENGTH);
  return `data:image/heic;base64,${Buffer.concat([header, mediaData]).toString('base64')}`;
}
