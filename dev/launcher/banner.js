import { networkInterfaces } from 'node:os';
import qrcode from 'qrcode-terminal';

const findLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

/** Prints where the app is, then `details`, an object of labels and values. */
export function printBanner(appPort, details) {
  const lanAddress = findLanAddress();
  const phoneUrl = lanAddress && `exp://${lanAddress}:${appPort}`;
  if (phoneUrl && process.stdout.isTTY) qrcode.generate(phoneUrl, { small: true });

  const rows = {
    'App in a browser': `http://localhost:${appPort}`,
    'At phone size': `http://localhost:${appPort}/phone.html`,
    'App on a phone': phoneUrl ?? 'this machine is on no network',
    ...details,
  };
  const lines = Object.entries(rows).map(([label, value]) => `  ${label.padEnd(18)}${value}`);
  console.log(['', 'Marram is running. Ctrl-C stops it.', '', ...lines, ''].join('\n'));
}
