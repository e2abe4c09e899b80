import type { PickedFile, TextFile } from '@/lib/services';

export function downloadFile({ fileName, text }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function toPickedFile(file: File): PickedFile {
  return {
    sizeInBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCopy: () => {},
  };
}

export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;

    function settlePromise(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toPickedFile(file) : null);
    }

    input.addEventListener('change', settlePromise);
    input.addEventListener('cancel', settlePromise);
    document.body.append(input);
    input.click();
  });
}

export function printHtml(html: string): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}
