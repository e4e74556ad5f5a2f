import { hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so its hash needs neither key nor salt. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
