import * as DocumentPicker from 'expo-document-picker';

/** A browser has no expo-file-system, so files are blobs. */
export const createBrowserFiles = () => ({
  writeTextFile: async ({ text }) => URL.createObjectURL(new Blob([text])),

  async pickTextFile({ maxBytes }) {
    const { canceled, assets } = await DocumentPicker.getDocumentAsync({ base64: false });
    if (canceled) return { status: 'cancelled' };
    const [{ file }] = assets;
    if (file.size > maxBytes) return { status: 'tooLarge' };
    return { status: 'picked', text: await file.text() };
  },
});
