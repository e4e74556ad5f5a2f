import { expect, test } from 'vitest';
import { createKeyring } from './keyring';

test('decryptText needs the same serverSecret and userId', async () => {
  const keyring = createKeyring('first secret');
  const ciphertext = await keyring.encryptText('access token', 'user-1');
  expect(await keyring.decryptText(ciphertext, 'user-1')).toBe('access token');
  expect(await keyring.decryptText(ciphertext, 'user-2')).toBeNull();
  expect(await createKeyring('second secret').decryptText(ciphertext, 'user-1')).toBeNull();
});
