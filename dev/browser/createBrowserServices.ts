import { createDeviceServices } from '@/createDeviceServices';
import type { Services } from '@/lib/services';

import { BrowserDatePicker } from './BrowserDatePicker';
import { downloadFile, pickFile, printHtml } from './browserFiles';

/** The device services, with a stand-in for each one that a browser lacks. */
export function createBrowserServices(): Services {
  const deviceServices = createDeviceServices();

  return {
    ...deviceServices,
    analytics: { sendEvent: (event) => console.info('[analytics]', JSON.stringify(event)) },
    sharing: {
      shareFile: async (file) => downloadFile(file),
      saveToDirectory: null,
      deleteCachedFiles: async () => {},
    },
    filePicker: { pickFile },
    printer: {
      sharePdf: async ({ fileName, html }) =>
        downloadFile({ fileName: fileName.replace(/\.pdf$/, '.html'), text: html }),
      printDocument: async ({ html }) => {
        printHtml(html);
        return 'opened';
      },
    },
    DatePicker: BrowserDatePicker,
    accessibility: { ...deviceServices.accessibility, announceMessage: createLiveRegion() },
    systemUi: {
      ...deviceServices.systemUi,
      setAppearance: (appearance) => {
        document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
      },
    },
  };
}

/** Returns a function that announces a message through an off-screen live region. */
function createLiveRegion(): (message: string) => void {
  const region = document.createElement('div');
  region.role = 'status';
  region.style.cssText = 'position: fixed; left: -100vw; width: 1px; height: 1px; overflow: hidden';
  document.body.append(region);

  return (message) => {
    // A labelled image is spoken without duplicating the page's visible text.
    const announcement = document.createElement('span');
    announcement.role = 'img';
    announcement.ariaLabel = message;
    region.replaceChildren(announcement);
  };
}
