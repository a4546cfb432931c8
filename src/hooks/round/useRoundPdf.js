import { useMutation } from '@tanstack/react-query';
import { buildRoundHtml, getRoundPdfName } from '../../helpers/pdf/roundPdf.helper.js';
import { fontAssets } from '../../theme/fontAssets.js';
import { fonts } from '../../theme/index.js';
import useCapabilities from '../useCapabilities.js';
import usePreferences from '../usePreferences.js';
import useToast from '../useToast.js';

const PDF_FONTS = [
  { family: 'Fraunces', weight: 600, assetName: fonts.serif },
  { family: 'Inter', weight: 400, assetName: fonts.regular },
  { family: 'Inter', weight: 600, assetName: fonts.semiBold },
];

/** The print view cannot see the app's fonts, so the page embeds them or uses the system's. */
async function readPdfFonts(printer) {
  const readFont = async ({ assetName, ...font }) => ({
    ...font,
    base64: await printer.readFontAsBase64(fontAssets[assetName]),
  });
  try {
    return await Promise.all(PDF_FONTS.map(readFont));
  } catch {
    return [];
  }
}

const useRoundPdf = (round) => {
  const { printer, shareSheet } = useCapabilities();
  const { distanceUnit } = usePreferences();
  const { showError } = useToast();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const html = buildRoundHtml(round, { distanceUnit, fonts: await readPdfFonts(printer) });
      const name = getRoundPdfName(round);
      const { uri } = await printer.printToPdf({ html, name });
      await shareSheet.shareFile({ uri, name, mimeType: 'application/pdf' });
    },
    onError: () => showError("Couldn't send the PDF. Try again."),
  });
  return { sendPdf: () => mutate(), isSending: isPending };
};

export default useRoundPdf;
