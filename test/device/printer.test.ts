import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { devicePrinter } from '@/lib/device/printer';

import { createNativeError } from './nativeErrors';
import { addCachedFile, clearFileSystem, fileContents } from '../fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  clearFileSystem();
  printToFileAsync.mockImplementation(async ({ html }) => ({ uri: addCachedFile('Print', html) }));
});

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
