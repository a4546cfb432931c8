import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { clipboard } from '../../../src/device/clipboard.js';
import { haptics } from '../../../src/device/haptics.js';
import { imageCache } from '../../../src/device/imageCache.js';
import { links } from '../../../src/device/links.js';
import { shareSheet } from '../../../src/device/shareSheet.js';
import { tokenStore } from '../../../src/device/tokenStore.js';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { prefetch: jest.fn() } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const FAILURE = new Error('Native call failed');
const PDF = { uri: 'file:///card.pdf', name: 'card.pdf', mimeType: 'application/pdf' };

test('tokenStore returns the token that was set', async () => {
  await tokenStore.setToken('secret');
  expect(await tokenStore.getToken()).toBe('secret');
});

test('tokenStore returns null after clearToken', async () => {
  await tokenStore.setToken('secret');
  await tokenStore.clearToken();
  expect(await tokenStore.getToken()).toBeNull();
});

test('shareSheet gives Android the MIME type and iOS the type identifier', async () => {
  await shareSheet.shareFile(PDF);
  expect(Sharing.shareAsync).toHaveBeenCalledWith(PDF.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'card.pdf',
  });
});

test('shareSheet passes a failure on', async () => {
  Sharing.shareAsync.mockRejectedValueOnce(FAILURE);
  await expect(shareSheet.shareFile(PDF)).rejects.toBe(FAILURE);
});

test('links passes a failure on', async () => {
  Linking.openURL.mockRejectedValueOnce(FAILURE);
  await expect(links.openUrl('tel:1')).rejects.toBe(FAILURE);
});

test('haptics never rejects', async () => {
  Haptics.selectionAsync.mockRejectedValueOnce(FAILURE);
  await expect(haptics.playSelection()).resolves.toBeUndefined();
});

test('clipboard resolves false on failure', async () => {
  Clipboard.setStringAsync.mockRejectedValueOnce(FAILURE);
  expect(await clipboard.copyText('caption')).toBe(false);
});

test('imageCache resolves false on failure', async () => {
  Image.prefetch.mockRejectedValueOnce(FAILURE);
  expect(await imageCache.prefetchImage('https://club.example/a.webp')).toBe(false);
});
