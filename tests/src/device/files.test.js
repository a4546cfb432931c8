import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { files } from '../../../src/device/files.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));

function mockFile(overrides) {
  const file = {
    size: 2,
    text: jest.fn(async () => '{}'),
    write: jest.fn(),
    delete: jest.fn(),
    ...overrides,
  };
  File.mockImplementation((...segments) => Object.assign(file, { uri: segments.join('/') }));
  return file;
}

beforeEach(() => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/DocumentPicker/copy.json' }],
  });
});

test('writeTextFile writes to the cache under the given name', async () => {
  const file = mockFile();

  const uri = await files.writeTextFile({ name: 'season.csv', text: 'Date,Gross' });

  expect(uri).toBe('file:///cache/season.csv');
  expect(file.write).toHaveBeenCalledWith('Date,Gross');
});

test('pickTextFile returns the text of a file of exactly maxBytes', async () => {
  mockFile();

  expect(await files.pickTextFile({ maxBytes: 2 })).toEqual({ status: 'picked', text: '{}' });
});

test('pickTextFile reports a cancelled picker', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickTextFile({ maxBytes: 2 })).toEqual({ status: 'cancelled' });
});

test('pickTextFile does not read a file over maxBytes', async () => {
  const file = mockFile({ size: 3 });

  expect(await files.pickTextFile({ maxBytes: 2 })).toEqual({ status: 'tooLarge' });
  expect(file.text).not.toHaveBeenCalled();
});

test('pickTextFile deletes the cached copy when reading fails', async () => {
  const file = mockFile({ text: () => Promise.reject(new Error('Invalid UTF-8')) });

  await expect(files.pickTextFile({ maxBytes: 2 })).rejects.toThrow('Invalid UTF-8');
  expect(file.delete).toHaveBeenCalledTimes(1);
});
