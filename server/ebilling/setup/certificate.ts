import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import type { Instant } from '@carreta/domain/models/primitives';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import forge from 'node-forge';

export interface SigningCertificate {
  privateKey: KeyObject;
  der: Buffer;
  /** In RFC 2253 order. */
  issuerName: string;
  /** In decimal. */
  serialNumber: string;
  /** Null when the subject names no Costa Rican taxpayer. */
  ownerTaxId: string | null;
  expiresAt: Instant;
}

type CertificateError = 'invalid_certificate' | 'wrong_pin';

/** Node cannot read a .p12 that uses RC2, as older ones from Hacienda do, so node-forge opens it. */
function readBags(p12Base64: string, pin: string): Result<forge.pkcs12.Bag[], CertificateError> {
  try {
    const p12 = forge.pkcs12.pkcs12FromAsn1(forge.asn1.fromDer(forge.util.decode64(p12Base64)), pin);
    return createSuccess(p12.safeContents.flatMap((contents) => contents.safeBags));
  } catch (error) {
    return createFailure(/password/i.test(String(error)) ? 'wrong_pin' : 'invalid_certificate');
  }
}

/** "serialNumber=CPF-01-0234-0567" names the taxpayer 102340567. */
function readOwnerTaxId(subject: string): string | null {
  const identifier = /^serialNumber=[A-Z]+-(.+)$/m.exec(subject)?.[1];
  return identifier?.replaceAll('-', '').replace(/^0+/, '') ?? null;
}

export function openCertificate(
  p12Base64: string,
  pin: string,
): Result<SigningCertificate, CertificateError> {
  const bags = readBags(p12Base64, pin);
  if (!bags.ok) {
    return bags;
  }
  const key = bags.value.find((bag) => bag.key)?.key;
  if (!key) {
    return createFailure('invalid_certificate');
  }
  const privateKey = createPrivateKey(forge.pki.privateKeyToPem(key));
  // The file also holds the certificates of the issuing authorities.
  const certificate = bags.value
    .flatMap((bag) => (bag.cert ? [new X509Certificate(forge.pki.certificateToPem(bag.cert))] : []))
    .find((candidate) => candidate.checkPrivateKey(privateKey));
  if (!certificate) {
    return createFailure('invalid_certificate');
  }
  return createSuccess({
    privateKey,
    der: certificate.raw,
    issuerName: certificate.issuer.split('\n').reverse().join(','),
    serialNumber: BigInt(`0x${certificate.serialNumber}`).toString(),
    ownerTaxId: readOwnerTaxId(certificate.subject),
    expiresAt: new Date(certificate.validTo).toISOString(),
  });
}
