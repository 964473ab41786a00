import { File } from 'expo-file-system';

/** The bytes of a document picker's asset, as an ArrayBuffer. */
export const fileBytes = (asset) => new File(asset.uri).arrayBuffer();
