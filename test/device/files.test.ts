import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceFilePicker } from '@/lib/device/filePicker';
import { devicePrinter } from '@/lib/device/printer';
import { createDeviceSharing } from '@/lib/device/sharing';

import { Directory, directoryUris, fileContents } from '../fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

function addCachedFile(directoryName, text) {
  const uri = `file:///cache/${directoryName}/generated-name`;
  directoryUris.add(`file:///cache/${directoryName}`);
  fileContents.set(uri, text);
  return uri;
}

beforeEach(() => {
  jest.resetAllMocks();
  fileContents.clear();
  directoryUris.clear();
  printToFileAsync.mockImplementation(async ({ html }) => ({ uri: addCachedFile('Print', html) }));
});

describe('sharing', () => {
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
});

describe('file picker', () => {
  function pickCachedFile() {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [
        { uri: addCachedFile('DocumentPicker', 'Zoë'), mimeType: 'application/octet-stream' },
      ],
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
});

describe('printer', () => {
  const document = { fileName: 'summary.pdf', html: 'first' };

  it('shares the PDF under its readable name', async () => {
    await devicePrinter.sharePdf(document);

    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/exports/summary.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  it('replaces an earlier PDF of the same name', async () => {
    await devicePrinter.sharePdf(document);
    await devicePrinter.sharePdf({ ...document, html: 'second' });

    expect([...fileContents.values()]).toEqual(['second']);
  });

  it('ignores the system font scale', async () => {
    await devicePrinter.printDocument(document);

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
  });

  it('prints the generated PDF', async () => {
    await devicePrinter.printDocument(document);

    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/exports/summary.pdf' });
  });

  it('reports a cancelled print dialog', async () => {
    printAsync.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

    expect(await devicePrinter.printDocument(document)).toBe('cancelled');
  });

  it.each(['sharePdf', 'printDocument'])(
    'rejects from %s when rendering fails',
    async (methodName) => {
      printToFileAsync.mockRejectedValue(createNativeError('ERR_PDF_NOT_RENDERED'));

      await expect(devicePrinter[methodName](document)).rejects.toThrow('ERR_PDF_NOT_RENDERED');
    },
  );
});
