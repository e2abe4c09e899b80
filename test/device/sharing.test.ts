import { shareAsync } from 'expo-sharing';

import { createDeviceSharing } from '@/lib/device/sharing';

import { createNativeError } from './nativeErrors';
import {
  addCachedFile,
  clearFileSystem,
  Directory,
  directoryUris,
  fileContents,
} from '../fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  clearFileSystem();
});

const sharing = createDeviceSharing('android');
const file = { fileName: 'backup.json', text: '{}' };

it('shares the cached file as JSON', async () => {
  await sharing.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('keeps the file after the sheet closes, whether shared or cancelled', async () => {
  await sharing.shareFile(file);

  expect(fileContents.get('file:///cache/exports/backup.json')).toBe('{}');
});

it('rejects when the share sheet fails', async () => {
  shareAsync.mockRejectedValue(createNativeError('ERR_SHARING_FAILED'));

  await expect(sharing.shareFile(file)).rejects.toThrow('ERR_SHARING_FAILED');
});

it('writes into the picked directory', async () => {
  directoryUris.add('content://documents');
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('content://documents'));

  await sharing.saveToDirectory(file);

  expect(fileContents.get('content://documents/backup.json')).toBe('{}');
});

it('reports a cancelled directory picker', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(createNativeError('ERR_PICKER_CANCELLED'));

  expect(await sharing.saveToDirectory(file)).toBe('cancelled');
});

it('rejects when the picked directory cannot be written', async () => {
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('content://ejected'));

  await expect(sharing.saveToDirectory(file)).rejects.toThrow('content://ejected');
});

it('offers no directory picker on iOS', () => {
  expect(createDeviceSharing('ios').saveToDirectory).toBeNull();
});

it.each(['exports', 'Print', 'DocumentPicker'])(
  'deletes cached files in %s',
  async (directoryName) => {
    addCachedFile(directoryName, 'private');

    await sharing.deleteCachedFiles();

    expect(fileContents.size).toBe(0);
  },
);
