// Takes a picture's place of shooting out of its bytes. Exif, XMP and IPTC can each hold it, so they
// go whole, and only the orientation is put back. The pixels are not decoded: they lose nothing, and
// a picture too large or too damaged for a thumbnail is cleaned as well.
import { crc32 } from 'node:zlib';

// A real picture has far fewer blocks, and a made-up one must not hold the server.
const MOST_BLOCKS = 100_000;

const hex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const nameAt = (bytes, at) => bytes.toString('latin1', at, at + 4);

/** 26 bytes of Exif with the orientation as its one entry. */
const exifOf = (orientation) =>
  hex(`4d4d002a 00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`);

const JPEG = { exifOrXmp: 0xe1, profileOrIndex: 0xe2, iptc: 0xed, comment: 0xfe, scan: 0xda };
const JPEG_END = hex('ffd9');
const WEBP = { flagsAt: 20, hasExif: 0x08, hasXmp: 0x04 };

// `blockAt` describes the block that starts at `at`, if one does. `join` gets the blocks that stay,
// the file's header first, and what follows the last block.
const FORMATS = {
  'image/jpeg': {
    headerBytes: 2,
    blockAt(bytes, at) {
      const marker = bytes[at + 1];
      if (bytes[at] !== 0xff || marker === 0xff || marker === 0) return { size: 1 };
      if (marker === JPEG.scan) return undefined;
      const isPrivate =
        [JPEG.exifOrXmp, JPEG.iptc, JPEG.comment].includes(marker) ||
        (marker === JPEG.profileOrIndex && nameAt(bytes, at + 4) === 'MPF\0');
      return { size: 2 + bytes.readUInt16BE(at + 2), isPrivate };
    },
    join([header, ...blocks], rest, exif) {
      // Phones append a second picture or a video, each with a location of its own.
      const end = rest.indexOf(JPEG_END);
      const scans = end < 0 ? rest : rest.subarray(0, end + JPEG_END.length);
      const turn = exif ? [hex('ffe1 0022'), Buffer.from('Exif\0\0'), exif] : [];
      return Buffer.concat([header, ...turn, ...blocks, scans]);
    },
  },

  'image/png': {
    headerBytes: 33,
    blockAt: (bytes, at) => ({
      size: 12 + bytes.readUInt32BE(at),
      isPrivate: ['eXIf', 'tEXt', 'zTXt', 'iTXt'].includes(nameAt(bytes, at + 4)),
    }),
    join([header, ...blocks], rest, exif) {
      const turn = exif && Buffer.concat([hex('0000001a'), Buffer.from('eXIf'), exif], 38);
      turn?.writeUInt32BE(crc32(turn.subarray(4, -4)), turn.length - 4);
      return Buffer.concat([header, ...(turn ? [turn] : []), ...blocks, rest]);
    },
  },

  'image/webp': {
    headerBytes: 12,
    blockAt: (bytes, at) => ({
      size: 8 + 2 * Math.ceil(bytes.readUInt32LE(at + 4) / 2),
      isPrivate: ['EXIF', 'XMP '].includes(nameAt(bytes, at)),
    }),
    join(blocks, rest, exif) {
      const turn = exif ? [Buffer.from('EXIF'), hex('1a000000'), exif] : [];
      const bytes = Buffer.concat([...blocks, ...turn, rest]);
      bytes.writeUInt32LE(bytes.length - 8, 4);
      if (nameAt(bytes, 12) !== 'VP8X') return bytes;
      bytes[WEBP.flagsAt] &= ~(WEBP.hasXmp | (exif ? 0 : WEBP.hasExif));
      return bytes;
    },
  },
};
FORMATS['image/apng'] = FORMATS['image/png'];

/** The same buffer if it has nothing to lose. `orientation` is Exif's, from 1 to 8, if known. */
export function withoutLocation(bytes, contentType, orientation) {
  const format = FORMATS[contentType];
  if (!format) return bytes;
  let at = format.headerBytes;
  const kept = [bytes.subarray(0, at)];
  let count = 1;
  for (; count < MOST_BLOCKS && at + 8 <= bytes.length; count += 1) {
    const block = format.blockAt(bytes, at);
    if (!block) break;
    if (!block.isPrivate) kept.push(bytes.subarray(at, at + block.size));
    at += block.size;
  }
  if (kept.length === count) return bytes;
  return format.join(kept, bytes.subarray(at), orientation > 1 ? exifOf(orientation) : undefined);
}
