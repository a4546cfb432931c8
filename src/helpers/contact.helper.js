/** "+44 (0)1632 960123" shows the trunk prefix in brackets; it must not be dialled. */
export function buildPhoneUrl(phone) {
  const [number] = phone.replace(/^(\+\d+\s*)\(0\)/, '$1').match(/\+?\(?\d[\d\s().-]*/) ?? [''];
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

/** Hands the address to the phone's own maps app. */
export function buildMapsUrl({ name, address }, platform) {
  const query = encodeURIComponent(`${name}, ${address.replace(/,?\s*\n\s*/g, ', ')}`);
  return platform === 'ios' ? `maps:?q=${query}` : `geo:0,0?q=${query}`;
}
