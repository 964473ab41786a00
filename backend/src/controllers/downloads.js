import { pipeline } from 'node:stream/promises';
import { Refusal } from '@turnkey/domain/errors';
import { admit } from '../services/access.js';
import { documentTarget } from '../services/documents.js';
import { readFile } from '../services/files.js';
import { thumbnailOf } from '../services/pictures.js';

const LINK_SECONDS = 5 * 60;

/** Checked when a link is made, and again when it is followed. */
export const READING = { target: documentTarget, needs: 'viewDocument' };

const purposeOf = (documentId) => `download:${documentId}`;

/** The document's own file, or with a `size` its thumbnail. `read()` gives the bytes in pieces. */
async function fileOf(document, size) {
  if (!size) return { ...document, read: () => readFile(document) };
  const bytes = await thumbnailOf(document, size);
  if (!bytes) throw new Refusal('no_thumbnail', { status: 404 });
  return {
    fileName: `${document.fileName}.webp`,
    contentType: 'image/webp',
    sizeBytes: bytes.length,
    read: () => [bytes],
  };
}

export async function link({ signer, target, userId, now, publicUrl, query: { size } }) {
  // No link is given to a thumbnail that cannot be made.
  await fileOf(target, size);
  const token = signer.sign(purposeOf(target._id), userId, now, LINK_SECONDS);
  const path = `/api/files/${target._id}?${new URLSearchParams({ token, ...(size && { size }) })}`;
  return { url: publicUrl + path, path };
}

// Express leaves `filename*` out for a Latin name, and callers are promised it.
function dispositionOf(fileName) {
  const plain = fileName.replace(/[^\w .()-]/g, '_');
  const encoded = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return `attachment; filename="${plain}"; filename*=UTF-8''${encoded}`;
}

export async function send({ signer, params, query, now }) {
  const userId = signer.verify(purposeOf(params.id), query.token, now);
  if (!userId) throw new Refusal('link_expired', { status: 403 });
  const { target } = await admit(READING, { userId, params });
  const file = await fileOf(target, query.size);

  return async (request, response) => {
    response.set({
      'Content-Type': file.contentType,
      'Content-Length': file.sizeBytes,
      'Content-Disposition': dispositionOf(file.fileName),
      'Content-Security-Policy': "default-src 'none'; sandbox",
      // The app draws photos from here, and may be served from another origin.
      'Cross-Origin-Resource-Policy': 'cross-origin',
      // The app keeps thumbnails itself, where it can erase them at sign-out.
      'Cache-Control': 'no-store, no-transform',
    });
    if (request.method === 'HEAD') return void response.end();
    try {
      await pipeline(file.read(), response);
    } catch (error) {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') request.log.error({ err: error });
    }
  };
}
