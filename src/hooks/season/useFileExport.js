import { useMutation } from '@tanstack/react-query';
import useCapabilities from '../useCapabilities.js';
import useToast from '../useToast.js';

/** Hands the `{ name, mimeType, text }` that `buildFile` returns to the share sheet. */
const useFileExport = (buildFile) => {
  const { files, shareSheet } = useCapabilities();
  const { showError } = useToast();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { name, mimeType, text } = buildFile();
      const uri = await files.writeTextFile({ name, text });
      await shareSheet.shareFile({ uri, name, mimeType });
    },
    onError: () => showError("Couldn't share the file. Check this phone has free space."),
  });

  // Android rejects a second share while the first is open.
  function exportFile() {
    if (!isPending) mutate();
  }
  return { exportFile, isExporting: isPending };
};

export default useFileExport;
