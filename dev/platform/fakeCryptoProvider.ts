import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '../../src/platform/device';

function encodeBase64Url(bytes: Uint8Array): string {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Uses @noble/hashes, because the browser's own SHA-256 is asynchronous. */
export const fakeCryptoProvider: CryptoProvider = {
  createRandomBase64Url: (byteCount) => encodeBase64Url(randomBytes(byteCount)),
  createUuid: () => crypto.randomUUID(),
  computeSha256Hex: (text) => bytesToHex(sha256(utf8ToBytes(text))),
  computeSha256Base64Url: (text) => encodeBase64Url(sha256(utf8ToBytes(text))),
};
