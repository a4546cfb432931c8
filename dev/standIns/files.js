/** Files in memory. `textsByUri` holds what was written; the picker returns `textToPick`. */
export function createFilesStandIn() {
  const files = {
    textsByUri: new Map(),
    /** Null cancels the picker. */
    textToPick: null,

    async writeTextFile({ name, text }) {
      const uri = `file:///cache/${name}`;
      files.textsByUri.set(uri, text);
      return uri;
    },

    async pickTextFile({ maxBytes }) {
      const text = files.textToPick;
      if (text === null) return { status: 'cancelled' };
      if (new TextEncoder().encode(text).length > maxBytes) return { status: 'tooLarge' };
      return { status: 'picked', text };
    },
  };
  return files;
}
