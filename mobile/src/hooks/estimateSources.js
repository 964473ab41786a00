// Where an estimate comes from. Each source resolves to `{ bytes, fileName? }`.
import { Refusal } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { fileBytes } from '@/utils/fileBytes';
import { markedUtf8 } from '@/utils/markedUtf8';
import { fetchFile } from './useFiles';

function requireSize(size, limit) {
  if (size > limit) {
    throw new Refusal('estimate_file_too_large', { params: { limit: limit / 2 ** 20 } });
  }
}

export function pastedEstimate(text) {
  const bytes = markedUtf8(text).buffer;
  requireSize(bytes.byteLength, LIMITS.estimateBytes);
  return { bytes };
}

/** Null if the user picks nothing. Any type is offered: phones label CSV files inconsistently. */
export async function pickEstimate() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  requireSize(assets[0].size, LIMITS.workbookBytes);
  return { fileName: assets[0].name, bytes: await fileBytes(assets[0]) };
}

export async function documentEstimate(document) {
  requireSize(document.sizeBytes, LIMITS.workbookBytes);
  return { fileName: document.fileName, bytes: await fetchFile(document) };
}
