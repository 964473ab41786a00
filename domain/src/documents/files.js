// What may be uploaded. The server judges a file by its content; a device can only go by its name.
import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';

export const CATEGORIES = ['drawing', 'rendering', 'estimate', 'certificate', 'other'];

const words = (text) => text.split(' ');

const EXTENSIONS = {
  pdf: ['pdf'],
  image: words('jpg jpeg jpe jfif png apng gif webp heic heif avif tif tiff bmp'),
  drawing: words('dwg dwt'),
  text: words('doc docx docm dot dotx rtf odt ott'),
  sheet: words('xls xlsx xlsm xlsb xlt xltx ods ots'),
  slides: words('ppt pptx pptm pps ppsx potx odp otp odg vsd vsdx'),
};

/** In lower case; empty for a name like `scan` or `План 12.05`, which has none. */
export const extensionOf = (fileName) =>
  fileName.match(/\.(\d?[a-z][a-z\d]{0,5})$/i)?.[1].toLowerCase() ?? '';

/** Which of the allowed kinds of file has this extension, if any does. */
export const kindOf = (extension) =>
  Object.keys(EXTENSIONS).find((kind) => EXTENSIONS[kind].includes(extension));

/** Whether it is shown by a thumbnail. Until the server has tried to make one, its type decides. */
export const isPicture = (file) =>
  file.isPicture ?? /^image\/(jpeg|a?png|gif|webp)$/.test(file.contentType);

/** The picture on a card's face. */
export const coverOf = (card) => card.attachments?.find(isPicture);

/** Whether a document is under Documents: not in the chat, on a card, or an upload yet to be named. */
export const isListed = ({ inChat, cardId, keepUntil }) => !inChat && !cardId && !keepUntil;

// Path separators, control characters, and the marks that reverse text to disguise an extension.
const UNSAFE_IN_NAME = /[/\\\p{Cc}\p{Bidi_Control}]/gu;

export const safeFileName = (name) => name.normalize().replace(UNSAFE_IN_NAME, '_').trim();

/** A file's new name. It keeps its extension, by which it is opened once downloaded. */
export function renamed({ fileName }, typed) {
  const [name, extension] = [safeFileName(typed), extensionOf(fileName)];
  return extensionOf(name) === extension ? name : `${name}.${extension}`;
}

const refusal = (code, status, params) => new Refusal(code, { status, params, field: 'file' });

export const emptyFile = () => refusal('file_empty', 422);
export const wrongFileType = () => refusal('file_type', 415);
export const fileTooLarge = () =>
  refusal('file_too_large', 413, { megabytes: LIMITS.uploadBytes / 1024 / 1024 });

/** Refuses what is not worth sending. A picker may not know the size. */
export function checkPickedFile({ fileName, sizeBytes }) {
  const extension = extensionOf(fileName);
  if (sizeBytes === 0) throw emptyFile();
  if (sizeBytes > LIMITS.uploadBytes) throw fileTooLarge();
  if (extension && !kindOf(extension)) throw wrongFileType();
}
