import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';

export interface Keyring {
  /** HMAC-SHA-256 in hexadecimal. Without the secret, a six-digit code cannot be enumerated. */
  hashText(text: string): string;
}

function deriveKey(serverSecret: string, purpose: string): KeyObject {
  return createSecretKey(Buffer.from(hkdfSync('sha256', serverSecret, '', purpose, 32)));
}

export function createKeyring(serverSecret: string): Keyring {
  const hashKey = deriveKey(serverSecret, 'hash');
  return { hashText: (text) => createHmac('sha256', hashKey).update(text).digest('hex') };
}
