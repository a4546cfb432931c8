import * as Clipboard from 'expo-clipboard';

export const clipboard = {
  /** Resolves to whether the text was copied. */
  copyText: (text) => Clipboard.setStringAsync(text).catch(() => false),
};
