import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../services';

export const deviceFilePicker: FilePicker = {
  pickFile: async () => {
    // Android can report a .json file as application/octet-stream, so every type is accepted.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return {
      sizeInBytes: file.size,
      readBytes: () => file.bytes(),
      deleteCopy: () => file.delete(),
    };
  },
};
