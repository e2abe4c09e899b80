import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing, TextFile } from '../services';
import { hasErrorCode } from './errorCode';
import { deleteCachedFiles, prepareExportFile } from './exportCache';

const JSON_MIME_TYPE = 'application/json';

async function shareFile({ fileName, text }: TextFile): Promise<void> {
  const file = prepareExportFile(fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
}

async function saveToDirectory({ fileName, text }: TextFile): Promise<'saved' | 'cancelled'> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(fileName, JSON_MIME_TYPE).write(text);
    return 'saved';
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) {
      return 'cancelled';
    }
    throw error;
  }
}

export function createDeviceSharing(platform: string): FileSharing {
  return {
    shareFile,
    // The iOS share sheet always offers "Save to Files"; Android's may have no equivalent.
    saveToDirectory: platform === 'android' ? saveToDirectory : null,
    deleteCachedFiles,
  };
}
