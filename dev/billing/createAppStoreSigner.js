import { KeyObject, webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import jsonwebtoken from 'jsonwebtoken';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

async function createCertificate({ subject, issuer, extensions }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2049-01-01'),
      publicKey: keys.publicKey,
      signingKey: issuer?.privateKey ?? keys.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions,
    },
    webcrypto,
  );
  return { subject, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) };
}

/** Creates a certificate chain in the App Store's form, and signs payloads with its leaf. */
export async function createAppStoreSigner() {
  const authority = new BasicConstraintsExtension(true, undefined, true);
  const root = await createCertificate({ subject: 'CN=Test Root', extensions: [authority] });
  const intermediate = await createCertificate({
    subject: 'CN=Test Intermediate',
    issuer: root,
    extensions: [authority, new Extension(INTERMEDIATE_OID, false, DER_NULL)],
  });
  const leaf = await createCertificate({
    subject: 'CN=Test Leaf',
    issuer: intermediate,
    extensions: [new Extension(LEAF_OID, false, DER_NULL)],
  });
  const options = {
    algorithm: 'ES256',
    noTimestamp: true,
    header: { x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')) },
  };
  return {
    rootCertificate: root.der,
    signPayload: (payload) => jsonwebtoken.sign(payload, KeyObject.from(leaf.privateKey), options),
  };
}
