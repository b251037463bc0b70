import { formatCostaRicaTime, getConsecutivo } from '@carreta/domain/ebilling/clave';
import {
  ACTIVITY_CODE_PATTERN,
  MIN_NAME_LENGTH,
  normalizeFiscalText,
} from '@carreta/domain/ebilling/validation';
import type { FiscalDocumentType } from '@carreta/domain/models/fiscalDocument';
import type { Party } from '@carreta/domain/models/party';
import { writeElement, writeText, type XmlChild, type XmlDocument } from './canonicalXml';
import { writeLine } from './lineXml';
import { writeSummary } from './summaryXml';
import type { FiscalContent, FiscalReference } from '../fiscalContent';
import { TAX_ID_TYPE_CODES, TERMS_CODES } from '../hacienda/codes';

const NAMESPACE_PREFIX = 'https://cdn.comprobanteselectronicos.go.cr/xml-schemas/v4.4/';
const MAX_TRADE_NAME_LENGTH = 80;
const MAX_REASON_LENGTH = 180;

const ROOT_ELEMENTS: Record<FiscalDocumentType, Omit<XmlDocument, 'children'>> = {
  invoice: { rootName: 'FacturaElectronica', namespace: `${NAMESPACE_PREFIX}facturaElectronica` },
  ticket: { rootName: 'TiqueteElectronico', namespace: `${NAMESPACE_PREFIX}tiqueteElectronico` },
  credit_note: { rootName: 'NotaCreditoElectronica', namespace: `${NAMESPACE_PREFIX}notaCreditoElectronica` },
};

/** Truncates the text to maxLength characters, and leaves out a text that is too short for the schema. */
function writeOptionalText(name: string, text: string | null, maxLength: number): XmlChild {
  const characters = [...normalizeFiscalText(text ?? '')];
  return characters.length >= MIN_NAME_LENGTH && writeText(name, characters.slice(0, maxLength).join(''));
}

/** The phone is optional and a malformed one causes a rejection, so only a Costa Rican number is written. */
function writePhone(phone: string | null): XmlChild {
  const number = phone?.replace(/\D/g, '').match(/^(?:506)?([2-8]\d{7})$/)?.[1];
  return number && writeElement('Telefono', [writeText('CodigoPais', 506), writeText('NumTelefono', number)]);
}

function writeLocation({ postalCode, address }: Party): XmlChild {
  if (postalCode === null || address === null) {
    return null;
  }
  return writeElement('Ubicacion', [
    writeText('Provincia', postalCode.slice(0, 1)),
    writeText('Canton', postalCode.slice(1, 3)),
    writeText('Distrito', postalCode.slice(3)),
    writeText('OtrasSenas', address),
  ]);
}

/** A party without an ID is left out, which only a tiquete and its credit notes allow. */
function writeParty(name: 'Emisor' | 'Receptor', party: Party | null): XmlChild {
  if (!party?.taxIdType || !party.taxIdNumber) {
    return null;
  }
  return writeElement(name, [
    writeText('Nombre', party.name),
    writeElement('Identificacion', [
      writeText('Tipo', TAX_ID_TYPE_CODES[party.taxIdType]),
      writeText('Numero', party.taxIdNumber),
    ]),
    writeOptionalText('NombreComercial', party.tradeName, MAX_TRADE_NAME_LENGTH),
    name === 'Emisor' && writeLocation(party),
    writePhone(party.phone),
    party.email && writeText('CorreoElectronico', party.email),
  ]);
}

function writeReference({ documentTypeCode, document, code, reason }: FiscalReference): string {
  return writeElement('InformacionReferencia', [
    writeText('TipoDocIR', documentTypeCode),
    writeText('Numero', document.clave),
    writeText('FechaEmisionIR', formatCostaRicaTime(document.issuedAt)),
    writeText('Codigo', code),
    writeOptionalText('Razon', reason, MAX_REASON_LENGTH),
  ]);
}

/** Builds a factura, tiquete or nota de crédito of version 4.4, without its signature. */
export function buildDocumentXml(content: FiscalContent): XmlDocument {
  const { type, clave, issuer, receiver, terms } = content;
  const receiverActivityCode =
    receiver?.taxIdNumber && receiver.activityCode?.match(ACTIVITY_CODE_PATTERN)?.[0];
  return {
    ...ROOT_ELEMENTS[type],
    children: [
      writeText('Clave', clave),
      // An issuer that runs its own software is its own provider.
      issuer.taxIdNumber && writeText('ProveedorSistemas', issuer.taxIdNumber),
      issuer.activityCode && writeText('CodigoActividadEmisor', issuer.activityCode),
      type !== 'ticket' && receiverActivityCode && writeText('CodigoActividadReceptor', receiverActivityCode),
      writeText('NumeroConsecutivo', getConsecutivo(clave)),
      writeText('FechaEmision', formatCostaRicaTime(content.issuedAt)),
      writeParty('Emisor', issuer),
      writeParty('Receptor', receiver),
      writeText('CondicionVenta', TERMS_CODES[terms]),
      terms === 'credit' && writeText('PlazoCredito', content.creditDays),
      writeElement('DetalleServicio', content.lines.map(writeLine)),
      writeSummary(content),
      ...content.references.map(writeReference),
    ],
  };
}
