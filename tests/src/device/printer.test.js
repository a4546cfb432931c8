import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { printer } from '../../../src/device/printer.js';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/uuid.pdf' })),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (id) => ({ downloadAsync: async () => ({ localUri: `file:///cache/${id}.ttf` }) }),
  },
}));
jest.mock('expo-file-system', () => {
  class MockFile {
    constructor(...segments) {
      this.uri = segments.join('/');
    }

    async base64() {
      return `base64 of ${this.uri}`;
    }
  }
  MockFile.prototype.move = jest.fn(async () => {});
  return { File: MockFile, Paths: { cache: 'file:///cache' } };
});

const pdfDocument = { html: '<p>Card</p>', name: 'Card.pdf' };

test("prints A4 landscape, whatever the phone's text size", async () => {
  await printer.printToPdf(pdfDocument);
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Card</p>',
    width: 842,
    height: 595,
    textZoom: 100,
  });
});

test('renames the PDF over an earlier one of that name', async () => {
  const namedFile = { uri: 'file:///cache/Card.pdf' };
  expect(await printer.printToPdf(pdfDocument)).toEqual(namedFile);
  expect(File.prototype.move).toHaveBeenLastCalledWith(namedFile, { overwrite: true });
});

test.each([
  ['printing', printToFileAsync],
  ['renaming', File.prototype.move],
])('rejects when %s fails', async (_, nativeFunction) => {
  nativeFunction.mockRejectedValueOnce(new Error('Disk full'));
  await expect(printer.printToPdf(pdfDocument)).rejects.toThrow('Disk full');
});

test("reads a font from the asset's local file", async () => {
  expect(await printer.readFontAsBase64(7)).toBe('base64 of file:///cache/7.ttf');
});
