import type { Printer } from '../../src/services/printer/printer';
import type { SharedFile, Sharing } from '../../src/services/sharing/sharing';

const PRINT_FRAME_ID = 'print-frame';

/** A page cannot write a PDF, so the file holds the HTML, and `browserSharing` prints it. */
export const browserPrinter: Printer = {
  printToPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};

export const browserSharing: Sharing = {
  async shareFile(file) {
    if (file.extension === 'pdf') openPrintDialog(file);
    else downloadFile(file);
  },
};

function openPrintDialog({ uri }: SharedFile): void {
  // The frame has to outlive the dialog, so the next print removes it.
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.hidden = true;
  frame.src = uri;
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

function downloadFile({ uri, name }: SharedFile): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}
