import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';

// In points. The default page is US Letter.
const A4_LANDSCAPE = { width: 842, height: 595 };

export const printer = {
  async readFontAsBase64(fontAsset) {
    // For a bundled asset this copies the file out of the app package, with no network request.
    const { localUri } = await Asset.fromModule(fontAsset).downloadAsync();
    return new File(localUri).base64();
  },

  /** Prints `html` to an A4 landscape PDF called `name` in the cache directory. */
  async printToPdf({ html, name }) {
    // Without textZoom, Android's WebView applies the user's font size and the page overflows.
    const { uri } = await Print.printToFileAsync({ html, ...A4_LANDSCAPE, textZoom: 100 });
    const namedFile = new File(Paths.cache, name);
    await new File(uri).move(namedFile, { overwrite: true });
    return { uri: namedFile.uri };
  },
};
