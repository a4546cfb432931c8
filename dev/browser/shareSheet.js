/** Downloads the file that a phone would hand to its share sheet. */
export const downloadingShareSheet = {
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
