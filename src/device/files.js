import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

export const files = {
  /** Writes `text` as UTF-8 to the cache, replacing any file of that `name`. Returns its URI. */
  async writeTextFile({ name, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    return file.uri;
  },

  /**
   * Returns `{ status }`: `cancelled`, `tooLarge` (over `maxBytes`, and never read), or `picked`
   * with `text`. Rejects when the file cannot be read, which on iOS includes invalid UTF-8.
   */
  async pickTextFile({ maxBytes }) {
    // No `type` filter: mail and chat apps often save a file as application/octet-stream.
    const { canceled, assets } = await DocumentPicker.getDocumentAsync({
      copyToCacheDirectory: true,
    });
    if (canceled) return { status: 'cancelled' };

    // An Android provider may omit the asset's size, so the size is taken from the cached copy.
    const cachedCopy = new File(assets[0].uri);
    try {
      if (cachedCopy.size > maxBytes) return { status: 'tooLarge' };
      return { status: 'picked', text: await cachedCopy.text() };
    } finally {
      cachedCopy.delete();
    }
  },
};
