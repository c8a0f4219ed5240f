import { generateKeyPairSync, sign } from 'node:crypto';

import { KJUR } from 'jsrsasign';

/** The extensions by which Apple marks its intermediate and its receipt-signing certificate. */
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export function createKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

type Party = ReturnType<typeof createKeyPair> & { name: string };

function createCertificate(subject: Party, issuer: Party, extensions: { extname: string }[]): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}

export const encodeSegment = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Signs payloads in the App Store's format, under a throwaway certificate chain. */
export function createAppleSigner() {
  const root = { name: 'Test root', ...createKeyPair() };
  const intermediate = { name: 'Test intermediate', ...createKeyPair() };
  const leaf = { name: 'Test leaf', ...createKeyPair() };
  const rootCertificate = createCertificate(root, root, [AUTHORITY_EXTENSION]);
  const x5c = [
    createCertificate(leaf, intermediate, [LEAF_MARKER]),
    createCertificate(intermediate, root, [AUTHORITY_EXTENSION, INTERMEDIATE_MARKER]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  function signPayload(payload: object): string {
    const content = `${encodeSegment({ alg: 'ES256', x5c })}.${encodeSegment({ signedDate: Date.now(), ...payload })}`;
    const signature = sign('sha256', Buffer.from(content), {
      key: leaf.privateKey,
      dsaEncoding: 'ieee-p1363',
    });
    return `${content}.${signature.toString('base64url')}`;
  }

  return { rootCertificate, signPayload };
}
