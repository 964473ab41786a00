import { pipeline } from 'node:stream/promises';
import { isPicture } from '@turnkey/domain/documents/files';
import { Refusal } from '@turnkey/domain/errors';
import { Document } from '../models/Document.js';
import { admit, recordTarget } from '../services/access.js';
import { readFile } from '../services/files.js';

const LINK_SECONDS = 5 * 60;

/** Checked when a link is made, and again when it is followed. */
export const READING = { target: recordTarget(Document), needs: 'viewDocument' };

const purposeOf = (documentId) => `download:${documentId}`;

export function link({ signer, target, userId, now }) {
  const token = signer.sign(purposeOf(target._id), userId, now, LINK_SECONDS);
  const path = `/api/files/${target._id}?token=${token}`;
  return (request, response) =>
    response.json({ url: `${request.protocol}://${request.host}${path}`, path });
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
  const { target: document } = await admit(READING, { userId, params });

  return async (request, response) => {
    response.set({
      'Content-Type': document.contentType,
      'Content-Length': document.sizeBytes,
      'Content-Disposition': dispositionOf(document.fileName),
      'Content-Security-Policy': "default-src 'none'; sandbox",
      // The app draws photos from here, and may be served from another origin.
      'Cross-Origin-Resource-Policy': 'cross-origin',
      // A page asks for a picture more than once to draw it.
      'Cache-Control': `${isPicture(document) ? `private, max-age=${LINK_SECONDS}` : 'no-store'}, no-transform`,
    });
    if (request.method === 'HEAD') return void response.end();
    try {
      await pipeline(readFile(document), response);
    } catch (error) {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') request.log.error({ err: error });
    }
  };
}
