import { getDocumentAsync } from 'expo-document-picker';

import { deviceFilePicker } from '@/lib/device/filePicker';

import { createNativeError } from './nativeErrors';
import { addCachedFile, clearFileSystem, fileContents } from '../fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  clearFileSystem();
});

function pickCachedFile() {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: addCachedFile('DocumentPicker', 'Zoë'), mimeType: 'application/octet-stream' }],
  });
  return deviceFilePicker.pickFile();
}

it('lets the user choose a file of any type', async () => {
  await pickCachedFile();

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

it('reports the size in bytes', async () => {
  expect((await pickCachedFile()).sizeInBytes).toBe(4);
});

it('reads a file typed as application/octet-stream', async () => {
  const file = await pickCachedFile();

  expect(String(await file.readBytes())).toBe('Zoë');
});

it('deletes the cached copy', async () => {
  (await pickCachedFile()).deleteCopy();

  expect(fileContents.size).toBe(0);
});

it('resolves to null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  getDocumentAsync.mockRejectedValue(createNativeError('ERR_FAILED_TO_READ_DOCUMENT'));

  await expect(deviceFilePicker.pickFile()).rejects.toThrow('ERR_FAILED_TO_READ_DOCUMENT');
});
