import { checkPickedFile, extensionOf } from '@turnkey/domain/documents/files';
import { Refusal } from '@turnkey/domain/errors';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { fileFailure, messageOf } from '@/config/errors';
import { newId } from '@/utils/newId';

// These make Android and an iPhone give a JPEG, which every device can show, in place of a HEIC.
const AS_JPEG = { quality: 0.9, preferredAssetRepresentationMode: 'compatible' };

// Any type is offered, since phones know no type for DWG.
export async function fromFiles() {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return assets?.map(({ uri, name, size, mimeType }) => ({
    uri,
    fileName: name,
    sizeBytes: size,
    contentType: mimeType,
  }));
}

// Android describes the original, and only the copy's address tells that it is now a JPEG.
function photoOf({ uri, fileName, fileSize: sizeBytes, mimeType }) {
  const name = fileName ?? uri.split('/').at(-1);
  const isJpeg = (path) => /^jpe?g$/.test(extensionOf(path));
  if (!isJpeg(uri)) return { uri, sizeBytes, fileName: name, contentType: mimeType };
  const jpegName = isJpeg(name) ? name : `${name.replace(/\.[a-z]+$/i, '')}.jpg`;
  return { uri, sizeBytes, fileName: jpegName, contentType: 'image/jpeg' };
}

export const fromPhotos = async () =>
  (await launchImageLibraryAsync({ ...AS_JPEG, allowsMultipleSelection: true })).assets?.map(
    photoOf,
  );

export async function fromCamera() {
  if (!(await requestCameraPermissionsAsync()).granted) throw new Refusal('camera_denied');
  return (await launchCameraAsync(AS_JPEG)).assets?.map(photoOf);
}

/** Opens one of the pickers above. Resolves to the `files` fit to send and the others' `problems`. */
export async function pickFiles(picker) {
  const picked = { files: [], problems: [] };
  let files;
  try {
    files = await picker();
  } catch (error) {
    picked.problems.push(fileFailure(error, 'documents.unreadable'));
  }
  for (const file of files ?? []) {
    try {
      checkPickedFile(file);
      picked.files.push({ ...file, id: newId() });
    } catch (error) {
      picked.problems.push(`${file.fileName}: ${messageOf(error)}`);
    }
  }
  return picked;
}
