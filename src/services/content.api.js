import { IMAGE_WIDTHS } from '../../common/limits.js';
import { CONTENT } from '../constants/content.constants.js';

export const createContentApi = (sendRequest, serviceUrl) => ({
  getContent(name) {
    const { path, ...expected } = CONTENT[name];
    return sendRequest({ path, expected });
  },

  /** An absolute URL for `url`; for a picture, of the smallest rendering `pixelWidth` wide. */
  resolveMediaUrl(url, pixelWidth) {
    if (!url.startsWith('/')) return url;
    if (!pixelWidth) return serviceUrl + url;
    const width = IMAGE_WIDTHS.find((candidate) => candidate >= pixelWidth) ?? IMAGE_WIDTHS.at(-1);
    return `${serviceUrl}${url}?w=${width}`;
  },
});
