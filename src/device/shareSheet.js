import * as Sharing from 'expo-sharing';

// iOS identifies a file by Uniform Type Identifier, Android by MIME type.
const TYPE_IDENTIFIERS = {
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
  'image/jpeg': 'public.jpeg',
  'text/csv': 'public.comma-separated-values-text',
};

export const shareSheet = {
  /** Resolves when the sheet closes. Neither platform reports whether the user cancelled. */
  shareFile: ({ uri, name, mimeType }) =>
    Sharing.shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType], dialogTitle: name }),
};
