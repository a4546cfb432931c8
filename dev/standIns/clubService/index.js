const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));

/** The club service in memory. `content` has the keys of CONTENT, in the API's record shapes. */
export function createClubServiceStandIn({ content, mediaOrigin = '' }) {
  return {
    getContent: async (name) => cloneAsJson(content[name]),
    resolveMediaUrl: (url) => (url.startsWith('/') ? mediaOrigin + url : url),
  };
}
