import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

export interface Keyring {
  /** HMAC-SHA-256 in hexadecimal. Without the secret, a six-digit code cannot be enumerated. */
  hashText(text: string): string;
  /** AES-256-GCM under a key of the account, so a value copied to another account is unreadable. */
  encryptText(text: string, userId: string): Promise<string>;
  /** Null if `ciphertext` was altered, or was encrypted for another `userId` or server secret. */
  decryptText(ciphertext: string, userId: string): Promise<string | null>;
}

export function createKeyring(serverSecret: string): Keyring {
  const deriveKey = (purpose: string): KeyObject =>
    createSecretKey(Buffer.from(hkdfSync('sha256', serverSecret, '', purpose, 32)));
  const hashKey = deriveKey('hash');
  return {
    hashText: (text) => createHmac('sha256', hashKey).update(text).digest('hex'),
    encryptText: (text, userId) =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(deriveKey(`encryption:${userId}`)),
    decryptText: (ciphertext, userId) =>
      compactDecrypt(ciphertext, deriveKey(`encryption:${userId}`)).then(
        ({ plaintext }) => Buffer.from(plaintext).toString(),
        () => null,
      ),
  };
}
