import { randomUUID } from 'node:crypto';
import { emptyFile, fileTooLarge } from '@turnkey/domain/documents/files';
import { Refusal } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import multer from 'multer';
import { requireDiskRoom, requireQuota, whileRoomLasts } from '../services/fileRoom.js';
import { discardFile, noteFindings, storeFile } from '../services/files.js';
import { identifyFile } from '../services/fileTypes.js';
import { preparePicture } from '../services/pictures.js';
import { hasReceipt } from '../services/writes/receipts.js';

const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 1024, fieldNestingDepth: 0 };
// More than the other fields and the form's own framing can add to the file.
const FORM_BYTES = 64 * 1024;

const noFile = () => new Refusal('file_required', { field: 'file' });

/** Resolves to the stored file once the form has ended. `onStoring` gets the storing's promise. */
const readForm = (request, response, onStoring) =>
  new Promise((resolve, reject) => {
    const storage = {
      async _handleFile(_request, { stream }, done) {
        // Multer reports a failure only after the rest of the body, however long that is.
        stream.once('limit', () => reject(fileTooLarge()));
        const { storageKey, admitted } = request;
        const storing = storeFile(
          storageKey,
          admitted.project._id,
          whileRoomLasts(admitted, stream),
        );
        onStoring(storing, stream);
        try {
          done(null, await storing);
        } catch (error) {
          // When the stream itself broke, the form is at fault, and multer says so below.
          if (error !== stream.errored) reject(error);
          done(error);
        }
      },
      _removeFile: (_request, _file, done) => done(null),
    };
    const limits = { ...FORM_LIMITS, fileSize: LIMITS.uploadBytes };
    multer({ storage, limits, defParamCharset: 'utf8' }).single('file')(
      request,
      response,
      (error) => {
        if (error && !/FILE/.test(error.code)) reject(new Refusal('unreadable_request'));
        else if (error || !request.file) reject(noFile());
        else resolve(request.file);
      },
    );
  });

/** Refuses, before it is read, a file whose declared size leaves no doubt. */
async function requireRoom(request) {
  const { admitted } = request;
  const leastBytes = Math.max(1, Number(request.get('Content-Length') ?? 0) - FORM_BYTES);
  if (leastBytes > LIMITS.uploadBytes) throw fileTooLarge();
  await requireDiskRoom(admitted, leastBytes);
  // A repeat of an upload that did arrive is already counted.
  if (!(await hasReceipt(admitted))) await requireQuota(admitted, leastBytes);
}

/** Resolves to the file as it was sent, which is what tells a repeat from another upload. */
async function examine({ storageKey, admitted }, { originalname, sizeBytes, sha256 }, options) {
  if (sizeBytes === 0) throw emptyFile();
  const file = { ...(await identifyFile(storageKey, sizeBytes, originalname)), sizeBytes, sha256 };
  const stored = { ...file, storageKey, projectId: admitted.project._id };
  await noteFindings(storageKey, await preparePicture(stored, options));
  return file;
}

/**
 * Streams a form's `file` into storage under `request.storageKey`, and describes it in the body.
 * However the request ends, the file is then erased unless a document has kept it.
 */
const receiveFile = (options) => async (request, response, next) => {
  await requireRoom(request);
  request.storageKey = randomUUID();

  // All that may still write to the file.
  const work = [];
  const closed = new Promise((resolve) => response.once('close', resolve));
  function cleanUpAfter(storing, stream) {
    work.push(storing);
    closed
      .then(() => stream.destroy())
      .then(() => Promise.allSettled(work))
      .then(() => discardFile(request.storageKey))
      .catch((error) => request.log.error({ err: error }, 'An upload is left for the sweep'));
  }

  // Node closes a connection that has been silent for this long.
  request.setTimeout(LIMITS.uploadStallMs);
  const received = await readForm(request, response, cleanUpAfter);
  request.setTimeout(0);

  const examining = examine(request, received, options);
  work.push(examining);
  request.body = { ...request.body, file: await examining };
  next();
};

export const receiveDocument = receiveFile({ keepsBytes: true });

/** A photo for a card, a comment or a message loses its location. */
export const receiveAttachment = receiveFile({ keepsBytes: false });
