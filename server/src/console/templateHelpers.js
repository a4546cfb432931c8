import mdiPaths from '@mdi/js';
import { DateTime } from 'luxon';
import { formatCount } from '../formatCount.js';
import { listNavigationLinks } from './layout/navigation.js';

/** Inline SVG for a Material Design icon, named as in the app: 'tag-outline'. */
function renderIcon(name) {
  const exportName = `mdi-${name}`.replace(/-(.)/g, (_match, letter) => letter.toUpperCase());
  const path = mdiPaths[exportName];
  if (!path) throw new Error(`@mdi/js has no icon named ${name}`);
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;
}

/** A stored picture at `width` pixels. An external URL is left alone. */
const getImageUrl = (url, width) => (url.startsWith('/') ? `${url}?w=${width}` : url);

/** The functions that every template has on `it`. Times are shown in `timeZone`. */
export function createTemplateHelpers(timeZone) {
  const createFormatter = (pattern) => (instant) =>
    DateTime.fromJSDate(new Date(instant), { zone: timeZone }).toFormat(pattern, {
      locale: 'en-GB',
    });
  return {
    renderIcon,
    getImageUrl,
    formatCount,
    listNavigationLinks,
    formatLongDate: createFormatter('cccc d LLLL'),
    formatDate: createFormatter('d LLL yyyy'),
    formatTime: createFormatter('HH:mm'),
    formatDateTime: createFormatter('ccc d LLL yyyy, HH:mm'),
  };
}
