import { createHash, sign } from 'node:crypto';
import { formatCostaRicaTime } from '@carreta/domain/ebilling/clave';
import type { Instant } from '@carreta/domain/models/primitives';
import { writeElement, writeText, type XmlDocument } from './canonicalXml';
import type { SigningCertificate } from '../setup/certificate';

const DS_NAMESPACE = 'http://www.w3.org/2000/09/xmldsig#';
const XADES_NAMESPACE = 'http://uri.etsi.org/01903/v1.3.2#';
const INCLUSIVE_C14N = 'http://www.w3.org/TR/2001/REC-xml-c14n-20010315';
const RSA_SHA256 = 'http://www.w3.org/2001/04/xmldsig-more#rsa-sha256';
const SHA256 = 'http://www.w3.org/2001/04/xmlenc#sha256';
const SIGNED_PROPERTIES_TYPE = 'http://uri.etsi.org/01903#SignedProperties';
const POLICY_URL =
  'https://cdn.comprobanteselectronicos.go.cr/xml-schemas/Resoluci%C3%B3n_General_sobre_disposiciones_t%C3%A9cnicas_comprobantes_electr%C3%B3nicos_para_efectos_tributarios.pdf';
const POLICY_DIGEST = 'DWxin1xWOeI8OuWQXazh4VjLWAaCLAA954em7DMh0h8=';

const SIGNATURE_ID = 'signature';
const DOCUMENT_REFERENCE_ID = 'document-reference';
const PROPERTIES_ID = 'signed-properties';

function calculateDigest(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('base64');
}

function writeAlgorithm(name: string, algorithm: string): string {
  return writeElement(name, [], { Algorithm: algorithm });
}

function writeDigest(digest: string): string {
  return writeAlgorithm('ds:DigestMethod', SHA256) + writeText('ds:DigestValue', digest);
}

// Inclusive C14N gives a signed element every namespace in scope, so the next two functions declare them all.

function writeSignedProperties(
  namespace: string,
  certificate: SigningCertificate,
  signedAt: Instant,
): string {
  const certificateReference = writeElement('xades:Cert', [
    writeElement('xades:CertDigest', [writeDigest(calculateDigest(certificate.der))]),
    writeElement('xades:IssuerSerial', [
      writeText('ds:X509IssuerName', certificate.issuerName),
      writeText('ds:X509SerialNumber', certificate.serialNumber),
    ]),
  ]);
  const policy = writeElement('xades:SignaturePolicyId', [
    writeElement('xades:SigPolicyId', [writeText('xades:Identifier', POLICY_URL)]),
    writeElement('xades:SigPolicyHash', [writeDigest(POLICY_DIGEST)]),
  ]);
  const format = writeElement(
    'xades:DataObjectFormat',
    [writeText('xades:MimeType', 'application/octet-stream')],
    {
      ObjectReference: `#${DOCUMENT_REFERENCE_ID}`,
    },
  );
  return writeElement(
    'xades:SignedProperties',
    [
      writeElement('xades:SignedSignatureProperties', [
        writeText('xades:SigningTime', formatCostaRicaTime(signedAt)),
        writeElement('xades:SigningCertificate', [certificateReference]),
        writeElement('xades:SignaturePolicyIdentifier', [policy]),
      ]),
      writeElement('xades:SignedDataObjectProperties', [format]),
    ],
    { xmlns: namespace, 'xmlns:ds': DS_NAMESPACE, 'xmlns:xades': XADES_NAMESPACE, Id: PROPERTIES_ID },
  );
}

function writeSignedInfo(namespace: string, unsignedXml: string, signedProperties: string): string {
  const transforms = writeElement('ds:Transforms', [
    writeAlgorithm('ds:Transform', `${DS_NAMESPACE}enveloped-signature`),
  ]);
  return writeElement(
    'ds:SignedInfo',
    [
      writeAlgorithm('ds:CanonicalizationMethod', INCLUSIVE_C14N),
      writeAlgorithm('ds:SignatureMethod', RSA_SHA256),
      writeElement('ds:Reference', [transforms, writeDigest(calculateDigest(unsignedXml))], {
        Id: DOCUMENT_REFERENCE_ID,
        URI: '',
      }),
      writeElement('ds:Reference', [writeDigest(calculateDigest(signedProperties))], {
        Type: SIGNED_PROPERTIES_TYPE,
        URI: `#${PROPERTIES_ID}`,
      }),
    ],
    { xmlns: namespace, 'xmlns:ds': DS_NAMESPACE },
  );
}

/** Returns the UTF-8 bytes of the document with an enveloped XAdES-EPES signature. */
export function signXml(
  { rootName, namespace, children }: XmlDocument,
  certificate: SigningCertificate,
  signedAt: Instant,
): Buffer {
  const signedProperties = writeSignedProperties(namespace, certificate, signedAt);
  const signedInfo = writeSignedInfo(
    namespace,
    writeElement(rootName, children, { xmlns: namespace }),
    signedProperties,
  );
  const signatureValue = sign('sha256', Buffer.from(signedInfo), certificate.privateKey);
  const signature = writeElement(
    'ds:Signature',
    [
      signedInfo,
      writeText('ds:SignatureValue', signatureValue.toString('base64')),
      writeElement('ds:KeyInfo', [
        writeElement('ds:X509Data', [writeText('ds:X509Certificate', certificate.der.toString('base64'))]),
      ]),
      writeElement('ds:Object', [
        writeElement('xades:QualifyingProperties', [signedProperties], {
          'xmlns:xades': XADES_NAMESPACE,
          Target: `#${SIGNATURE_ID}`,
        }),
      ]),
    ],
    { 'xmlns:ds': DS_NAMESPACE, Id: SIGNATURE_ID },
  );
  const root = writeElement(rootName, [...children, signature], { xmlns: namespace });
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>${root}`);
}
