import { inflateRawSync } from 'node:zlib';
import { Refusal } from '@turnkey/domain/errors';

const MAX_MEGABYTES = 100;
const DIRECTORY_END = Buffer.from('504b0506', 'hex');
const DEFLATED = 8;
const SIZE_IS_ELSEWHERE = 0xffffffff;

const tooLarge = () =>
  new Refusal('estimate_unpacks_too_large', { params: { limit: MAX_MEGABYTES } });

/** The part of a zip file from each entry's own header on. */
function* entriesOf(zip) {
  const end = zip.subarray(zip.lastIndexOf(DIRECTORY_END));
  let at = end.readUInt32LE(16);
  for (let left = end.readUInt16LE(8); left > 0; left -= 1) {
    yield zip.subarray(zip.readUInt32LE(at + 42));
    at += 46 + zip.readUInt16LE(at + 28) + zip.readUInt16LE(at + 30) + zip.readUInt16LE(at + 32);
  }
}

/**
 * The workbook reader unpacks every entry at once, into buffers that a worker's cap on memory does
 * not count. An entry may misstate its size, so each is unpacked here first, within a limit.
 */
export function requireModestZip(zip) {
  let room = MAX_MEGABYTES * 2 ** 20;
  for (const entry of entriesOf(zip)) {
    if (entry.readUInt16LE(8) !== DEFLATED) continue;
    const stated = entry.readUInt32LE(22) % SIZE_IS_ELSEWHERE;
    if (stated >= room) throw tooLarge();
    const packed = entry.subarray(30 + entry.readUInt16LE(26) + entry.readUInt16LE(28));
    try {
      room -= Math.max(stated, inflateRawSync(packed, { maxOutputLength: room }).length);
    } catch (error) {
      throw error.code === 'ERR_BUFFER_TOO_LARGE' ? tooLarge() : error;
    }
  }
}
