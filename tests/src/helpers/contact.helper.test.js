import { buildMapsUrl, buildPhoneUrl } from '../../../src/helpers/contact.helper.js';

test.each([
  ['01632 960123', 'tel:01632960123'],
  ['+44 (0)1632 960123', 'tel:+441632960123'],
  ['(503) 555-0142', 'tel:5035550142'],
  ['01632 960123 ext 2', 'tel:01632960123'],
])('%s dials %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test.each([
  ['ios', 'maps:?q=R%26A%2C%201%20Road%2C%20Town'],
  ['android', 'geo:0,0?q=R%26A%2C%201%20Road%2C%20Town'],
])('the address opens in the maps app on %s', (platform, expectedUrl) => {
  expect(buildMapsUrl({ name: 'R&A', address: '1 Road,\nTown' }, platform)).toBe(expectedUrl);
});
