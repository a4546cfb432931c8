/** Keeps each printed `{ html, name }` in `documents`. */
export function createPrinterStandIn() {
  const documents = [];
  return {
    documents,
    readFontAsBase64: async () => '',
    async printToPdf({ html, name }) {
      documents.push({ html, name });
      return { uri: `file:///cache/${encodeURIComponent(name)}` };
    },
  };
}
