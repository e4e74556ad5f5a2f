import { createPrivateKey, generateKeyPairSync, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

/** The extensions that mark Apple's intermediate and receipt signing certificates. */
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export type PayloadSigner = (payload: Record<string, unknown>) => Promise<string>;

interface Identity {
  readonly name: string;
  readonly privateKeyPem: string;
  readonly certificateBase64: string;
}

function createIdentity(
  name: string,
  extensions: { extname: string }[],
  issuer?: Identity,
): Identity {
  const { privateKey, publicKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKeyPem ?? privateKey,
  });
  const certificateBase64 = new X509Certificate(certificate.getPEM()).raw.toString('base64');
  return { name, privateKeyPem: privateKey, certificateBase64 };
}

/** Signs in the App Store's JWS format, under a new root certificate. */
export function createAppStoreSigner(): PayloadSigner {
  const root = createIdentity('Root', [AUTHORITY_EXTENSION]);
  const intermediate = createIdentity(
    'Intermediate',
    [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = createIdentity('Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificateBase64 }) => certificateBase64);
  return (payload) =>
    new SignJWT({ ...payload, signedDate: Date.now() })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(createPrivateKey(leaf.privateKeyPem));
}
