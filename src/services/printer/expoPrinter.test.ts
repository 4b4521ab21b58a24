import { printToFileAsync } from 'expo-print';

import { expoPrinter } from './expoPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PAGE = { width: 595, height: 842, margin: 48 };

beforeEach(() =>
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/a.pdf', numberOfPages: 1 }),
);

test('returns the URI of the PDF', async () => {
  expect(await expoPrinter.printToPdf('<p>x</p>', PAGE)).toBe('file:///cache/Print/a.pdf');
});

test('prints with the page size, the margins and no text scaling', async () => {
  await expoPrinter.printToPdf('<p>x</p>', PAGE);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>x</p>',
    width: 595,
    height: 842,
    margins: { top: 48, right: 48, bottom: 48, left: 48 },
    textZoom: 100,
  });
});

test('rejects when the PDF cannot be saved', async () => {
  printToFileAsync.mockRejectedValue(new Error('ERR_PDF_SAVING'));

  await expect(expoPrinter.printToPdf('<p>x</p>', PAGE)).rejects.toThrow('ERR_PDF_SAVING');
});

test('times out when the web view never finishes', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValue(new Promise(() => undefined));

  const result = expoPrinter.printToPdf('<p>x</p>', PAGE);
  jest.advanceTimersByTime(180_000);

  await expect(result).rejects.toThrow('timed out after 180000 ms');
});
