// Random tokens, keyed hashes and encryption, all from SECRET_KEY.
import { createHash, createHmac, randomBytes } from 'node:crypto';

import { CompactEncrypt, compactDecrypt } from 'jose';

const keyFor = (settings, purpose) =>
  createHmac('sha256', settings.secretKey).update(purpose).digest();

export const randomToken = () => randomBytes(32).toString('base64url');

/** For random tokens, which are too long to guess and so need no key. */
export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

/** For guessable values, such as codes and addresses: useless to anyone without the key. */
export const fingerprint = (settings, text) =>
  createHmac('sha256', keyFor(settings, 'fingerprint')).update(text).digest('base64url');

export const encrypt = (settings, value) =>
  new CompactEncrypt(Uint8Array.from(Buffer.from(JSON.stringify(value))))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(Uint8Array.from(keyFor(settings, 'encryption')));

export async function decrypt(settings, sealed) {
  const key = Uint8Array.from(keyFor(settings, 'encryption'));
  const { plaintext } = await compactDecrypt(sealed, key);
  return JSON.parse(Buffer.from(plaintext).toString());
}
