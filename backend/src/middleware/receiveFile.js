import { randomUUID } from 'node:crypto';
import { emptyFile, fileTooLarge } from '@turnkey/domain/documents/files';
import { Refusal } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import multer from 'multer';
import { discardFile, storeFile } from '../services/files.js';
import { identifyFile } from '../services/fileTypes.js';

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
        const storing = storeFile(request.storageKey, request.params.id.toLowerCase(), stream);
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

/**
 * Streams a form's `file` into storage under `request.storageKey`, and describes it in the body.
 * However the request ends, the file is then erased unless a document has kept it.
 */
export async function receiveFile(request, response, next) {
  if (Number(request.get('Content-Length')) > LIMITS.uploadBytes + FORM_BYTES) throw fileTooLarge();
  request.storageKey = randomUUID();

  const closed = new Promise((resolve) => response.once('close', resolve));
  function cleanUpAfter(storing, stream) {
    closed
      .then(() => stream.destroy())
      .then(() => Promise.allSettled([storing]))
      .then(() => discardFile(request.storageKey))
      .catch((error) => request.log.error({ err: error }, 'An upload is left for the sweep'));
  }

  // Node closes a connection that has been silent for this long.
  request.setTimeout(LIMITS.uploadStallMs);
  const { originalname, sizeBytes, sha256 } = await readForm(request, response, cleanUpAfter);
  request.setTimeout(0);

  if (sizeBytes === 0) throw emptyFile();
  const identity = await identifyFile(request.storageKey, sizeBytes, originalname);
  request.body = { ...request.body, file: { ...identity, sizeBytes, sha256 } };
  next();
}
