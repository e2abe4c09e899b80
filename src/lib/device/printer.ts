import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { HtmlDocument, Printer } from '../services';
import { hasErrorCode } from './errorCode';
import { prepareExportFile } from './exportCache';

/** In points. Only iOS reads this option; Android reads the document's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Returns the URI of a cached PDF named `fileName`. */
async function createPdf({ fileName, html }: HtmlDocument): Promise<string> {
  // Without `textZoom`, Android applies the system font scale to the page.
  const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS, textZoom: 100 });
  const namedFile = prepareExportFile(fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return namedFile.uri;
}

export const devicePrinter: Printer = {
  sharePdf: async (document) => {
    await shareAsync(await createPdf(document), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
  printDocument: async (document) => {
    try {
      await printAsync({ uri: await createPdf(document) });
      return 'opened';
    } catch (error) {
      if (hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) {
        return 'cancelled';
      }
      throw error;
    }
  },
};
