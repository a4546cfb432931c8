const readAsDataUrl = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

async function fetchBlob(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} responded with status ${response.status}`);
  return response.blob();
}

/** A page cannot print to a file, so this posts the HTML to dev/printServer.js at `printUrl`. */
export const createBrowserPrinter = ({ printUrl }) => ({
  async readFontAsBase64(fontUrl) {
    const dataUrl = await readAsDataUrl(await fetchBlob(fontUrl));
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },

  async printToPdf({ html }) {
    if (!printUrl) throw new Error('The dev option printUrl is not set');
    const request = { method: 'POST', headers: { 'Content-Type': 'text/html' }, body: html };
    return { uri: URL.createObjectURL(await fetchBlob(printUrl, request)) };
  },
});
