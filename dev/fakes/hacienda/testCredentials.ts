import { generateKeyPairSync } from 'node:crypto';
import type { HaciendaCredentials } from '@carreta/domain/api/eBilling';
import forge from 'node-forge';

/** Like Hacienda's passwords, it has characters that a form body must encode. */
export const TEST_API_PASSWORD = 'prueba&+=%506';
const TEST_PIN = '1234';

const VALIDITY_MS = 4 * 365 * 86_400_000;

let sharedKey: forge.pki.rsa.PrivateKey | undefined;

/** Generating a key is slow, so all certificates of a process share one. */
function getSharedKey(): forge.pki.rsa.PrivateKey {
  if (!sharedKey) {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    sharedKey = forge.pki.privateKeyFromPem(privateKey.export({ type: 'pkcs1', format: 'pem' }).toString());
  }
  return sharedKey;
}

/** A self-signed .p12 whose subject names the taxpayer as Hacienda's do. TEST_PIN opens it. */
export function createTestCertificate(taxId: string, expiresAt = new Date(Date.now() + VALIDITY_MS)): Buffer {
  const key = getSharedKey();
  const certificate = forge.pki.createCertificate();
  const subject = [
    { name: 'serialNumber', value: taxId.length === 9 ? `CPF-0${taxId}` : `CPJ-${taxId}` },
    { name: 'countryName', value: 'CR' },
    { name: 'commonName', value: 'CARRETA TEST CERTIFICATE' },
  ];
  certificate.publicKey = forge.pki.setRsaPublicKey(key.n, key.e);
  certificate.serialNumber = '0123456789abcdef0123';
  certificate.validity = { notBefore: new Date('2020-01-01'), notAfter: expiresAt };
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.sign(key, forge.md.sha256.create());
  const p12 = forge.pkcs12.toPkcs12Asn1(key, certificate, TEST_PIN, { algorithm: '3des' });
  return Buffer.from(forge.asn1.toDer(p12).getBytes(), 'binary');
}

/** Returns the tax ID in a username such as cpj-3101123456@hacienda.test. */
export function parseTestUsername(username: string): string | undefined {
  return /^cp[fj]-(\w+)@hacienda\.test$/.exec(username)?.[1];
}

export function createTestCredentials(taxId: string, expiresAt?: Date): HaciendaCredentials {
  return {
    username: `cpj-${taxId}@hacienda.test`,
    password: TEST_API_PASSWORD,
    certificateBase64: createTestCertificate(taxId, expiresAt).toString('base64'),
    pin: TEST_PIN,
  };
}
