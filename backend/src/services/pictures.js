// Smaller copies of pictures, each made once and kept beside its file.
import { isPicture } from '@turnkey/domain/documents/files';
import { LIMITS } from '@turnkey/domain/limits';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { StoredFile, Thumbnail } from '../models/StoredFile.js';
import { readFilePart, replaceFile } from './files.js';
import { withoutLocation } from './photoLocation.js';

// A busy picture is saved at a lower quality until it fits in `bytes`.
const SIZES = {
  thumb: { side: 640, bytes: 45_000, qualities: [75, 50, 25, 5] },
  large: { side: 2048, bytes: 700_000, qualities: [82, 60] },
};
const MOST_SECONDS = 10;
const MOST_DECODED_BYTES = 256 * 1024 * 1024;
const AT_ONCE = 2;

sharp.cache(false);
sharp.concurrency(1);

const anyTurn = pLimit(AT_ONCE);
const projectTurns = new LRUCache({ max: 1000, memoMethod: () => pLimit(1) });

/** A project works on one picture at a time, so that its hundred do not keep another's one waiting. */
const inTurn = ({ projectId }, job) => projectTurns.memo(projectId)(() => anyTurn(job));

const bytesOf = ({ storageKey, sizeBytes }) => readFilePart(storageKey, 0, sizeBytes);

const headerOf = (bytes) =>
  sharp(bytes, { limitInputPixels: false, failOn: 'none' })
    .metadata()
    .catch(() => undefined);

// A plain JPEG or PNG is decoded a strip at a time. Any other is held whole, at up to 8 bytes a pixel.
function fitsInMemory({ format, isProgressive, width, height, channels, depth }) {
  const isInStrips = (format === 'jpeg' || format === 'png') && !isProgressive;
  const pixelBytes = format === 'jpeg' || depth === 'ushort' ? 2 * channels : 4;
  return width * (isInStrips ? Math.min(height, 1024) : height) * pixelBytes <= MOST_DECODED_BYTES;
}

/** An upright WebP, or null for a picture that cannot be decoded within the caps. */
async function shrink(bytes, header, size) {
  if (!header || !fitsInMemory(header)) return null;
  const { side, qualities, bytes: mostBytes } = SIZES[size];
  const options = { limitInputPixels: LIMITS.picturePixels, failOn: 'error', autoOrient: true };
  const pixels = await sharp(bytes, options)
    .timeout({ seconds: MOST_SECONDS })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => null);
  if (!pixels) return null;
  const { width, height, channels } = pixels.info;
  const small = sharp(pixels.data, { raw: { width, height, channels } });
  let webp;
  for (const quality of qualities) {
    webp = await small.webp({ quality, effort: 2 }).toBuffer();
    if (webp.length <= mostBytes) break;
  }
  return webp;
}

async function keep({ storageKey }, size, bytes) {
  await Thumbnail.updateOne({ _id: storageKey }, { [size]: bytes }, { upsert: true });
  // The file may have been erased meanwhile.
  if (!(await StoredFile.exists({ _id: storageKey })))
    await Thumbnail.deleteOne({ _id: storageKey });
  return bytes;
}

/** Gives a file that has just arrived its thumbnail. Resolves to what its document must say of it. */
export async function preparePicture(file, { keepsBytes }) {
  if (!isPicture(file)) return {};
  return inTurn(file, async () => {
    const sent = await bytesOf(file);
    const header = await headerOf(sent);
    const bytes = keepsBytes ? sent : withoutLocation(sent, file.contentType, header?.orientation);
    const stored = bytes === sent ? {} : await replaceFile(file, bytes);
    if (!(await keep(file, 'thumb', await shrink(bytes, header, 'thumb')))) {
      return { ...stored, isPicture: false };
    }
    const { width, height } = header.autoOrient;
    return { ...stored, isPicture: true, width, height };
  });
}

/** A document's picture at one of SIZES, made now if it never was; null if it can have none. */
export async function thumbnailOf(document, size) {
  if (!isPicture(document)) return null;
  const keptOr = async (make) => {
    const kept = (await Thumbnail.findById(document.storageKey, size))?.[size];
    return kept === undefined ? make() : kept;
  };
  async function make() {
    const bytes = await bytesOf(document);
    return keep(document, size, await shrink(bytes, await headerOf(bytes), size));
  }
  return keptOr(() => inTurn(document, () => keptOr(make)));
}
