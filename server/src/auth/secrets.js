import { createCipheriv, createDecipheriv, createHmac, hash, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';

export const createToken = () => randomBytes(32).toString('base64url');

/** A token has 256 random bits, so an unsalted hash is enough to store it. */
export const hashToken = (token) => hash('sha256', token, 'base64url');

/** The first of `parts` names the purpose, so that an HMAC is valid for no other. */
export function computeHmac(secretKey, ...parts) {
  return createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest('base64url');
}

const deriveKey = (secretKey) => Buffer.from(computeHmac(secretKey, 'encryption'), 'base64url');

export function encryptText(secretKey, text) {
  const iv = randomBytes(12);
  const cipher = createCipheriv(CIPHER, deriveKey(secretKey), iv);
  const ciphertext = Buffer.concat([cipher.update(text), cipher.final()]);
  return [iv, ciphertext, cipher.getAuthTag()].map((part) => part.toString('base64url')).join('.');
}

export function decryptText(secretKey, encryptedText) {
  const [iv, ciphertext, authTag] = encryptedText
    .split('.')
    .map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(CIPHER, deriveKey(secretKey), iv).setAuthTag(authTag);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
