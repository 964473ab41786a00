import { extensionOf } from '@turnkey/domain/documents/files';
import { File } from 'expo-file-system';

// Short enough in Cyrillic for file systems that allow a name 255 bytes.
const NAME_CHARACTERS = 110;
// expo-file-system leaves some signs, such as [ ] and |, unescaped, and Android refuses the address.
const NOT_IN_ADDRESS = /[^\p{L}\p{N} .,()№«»_-]/gu;

/** The place in a phone's `folder` for a file that people know as `name`. */
export function localFile(folder, name) {
  const safe = [...name.replace(NOT_IN_ADDRESS, '_')];
  const ending = safe.length > NAME_CHARACTERS ? `.${extensionOf(name)}` : '';
  return new File(folder, safe.slice(0, NAME_CHARACTERS).join('') + ending);
}
