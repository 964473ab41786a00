import { detectCfbf } from '@file-type/cfbf';
import { extensionOf, kindOf, safeFileName, wrongFileType } from '@turnkey/domain/documents/files';
import { Refusal } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import { fileTypeFromBlob, fileTypeFromBuffer } from 'file-type';
import { readFilePart } from './files.js';

const WINDOW_BYTES = 1024 * 1024;

// Readers look for the header within this much, and some programs write blank lines or a BOM first.
const PDF_HEADER_BYTES = 1024;

const COMPOUND = { headerBytes: 512, sectorShiftAt: 30, directoryAt: 48, entryBytes: 128 };

// Office formats that content alone cannot tell from their container. 1C and report libraries
// leave an old-format file's class blank, and a password wraps a new-format file in the old one.
const OFFICE_BY_NAME = {
  doc: 'application/msword',
  xls: 'application/vnd.ms-excel',
  ppt: 'application/vnd.ms-powerpoint',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
};

/** Reads any part of a stored file. Detectors make many small reads close together. */
function readerOf(storageKey, size) {
  let window = { start: 0, bytes: Buffer.alloc(0) };
  return async (start, wantedEnd) => {
    const end = Math.min(wantedEnd, size);
    if (start < 0 || start >= end) return Buffer.alloc(0);
    if (start < window.start || end > window.start + window.bytes.length) {
      const windowEnd = Math.min(size, Math.max(end, start + WINDOW_BYTES));
      window = { start, bytes: await readFilePart(storageKey, start, windowEnd) };
    }
    return window.bytes.subarray(start - window.start, end - window.start);
  };
}

/** As much of a Blob as file-type uses. An office file may say what it is only at its end. */
const asBlob = (read, size) => ({
  size,
  slice: (start, end) => ({
    arrayBuffer: async () => Uint8Array.from(await read(start, end)).buffer,
  }),
});

// The detector would hold all of the file up to its directory in memory, so it is shown a file
// that has the directory's first entry right after the header.
async function compoundTypeOf(read) {
  const header = Buffer.alloc(COMPOUND.headerBytes);
  header.set(await read(0, COMPOUND.headerBytes));
  const sectorBytes = 2 ** header[COMPOUND.sectorShiftAt];
  const start = (header.readUInt32LE(COMPOUND.directoryAt) + 1) * sectorBytes;
  header.writeUInt32LE(0, COMPOUND.directoryAt);
  const entry = await read(start, start + COMPOUND.entryBytes);
  return fileTypeFromBuffer(Buffer.concat([header, entry]), { customDetectors: [detectCfbf] });
}

async function typeOf(storageKey, size, extension) {
  const read = readerOf(storageKey, size);
  if (/^\s*%PDF-/.test((await read(0, PDF_HEADER_BYTES)).toString())) {
    return { ext: 'pdf', mime: 'application/pdf' };
  }
  const type = await fileTypeFromBlob(asBlob(read, size));
  if (type?.ext !== 'cfb') return type;
  const exact = await compoundTypeOf(read);
  if (exact.ext !== 'cfb' || !Object.hasOwn(OFFICE_BY_NAME, extension)) return exact;
  return { ext: extension, mime: OFFICE_BY_NAME[extension] };
}

/** React Native percent-encodes the whole name; browsers and curl send it as it is. */
function decodeName(sent) {
  try {
    const decoded = decodeURIComponent(sent);
    // Multer has already decoded quotes and line breaks.
    const asSent = sent.replace(/["\r\n]/g, encodeURIComponent);
    return encodeURIComponent(decoded) === asSent ? decoded : sent;
  } catch {
    return sent;
  }
}

/** The name and type under which a stored file is served, or a refusal of it. */
export async function identifyFile(storageKey, sizeBytes, sentName) {
  const name = safeFileName(decodeName(sentName));
  if (name.length > LIMITS.fileNameLength) {
    const params = { limit: LIMITS.fileNameLength };
    throw new Refusal('file_name_too_long', { field: 'file', params });
  }
  const extension = extensionOf(name);
  const type = await typeOf(storageKey, sizeBytes, extension);
  if (!kindOf(type?.ext)) throw wrongFileType();
  // Once downloaded, a file is opened by its extension, so that must be an allowed one too.
  return { fileName: kindOf(extension) ? name : `${name}.${type.ext}`, contentType: type.mime };
}
