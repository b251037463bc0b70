import { formatCostaRicaTime } from '@carreta/domain/ebilling/clave';
import type { Party } from '@carreta/domain/models/party';
import { z } from 'zod';
import { TAX_ID_TYPE_CODES } from './codes';
import { readReplyMessage } from './reply';
import {
  createStatusError,
  HaciendaError,
  parseResponse,
  sendHaciendaRequest,
  type HaciendaResponse,
} from './request';
import type { TokenProvider } from './tokenProvider';
import type { FiscalContent } from '../fiscalContent';

const MAX_IDENTIFICATION_LENGTH = 12;

const statusResponseSchema = z.object({
  'ind-estado': z.string().toLowerCase(),
  'respuesta-xml': z.string().nullish(),
});

export interface ReceptionResult {
  status: 'sent' | 'accepted' | 'rejected';
  message: string | null;
  replyBase64: string | null;
}

/** Each function throws HaciendaError when the outcome is unknown. */
export interface ReceptionClient {
  /** Returns null for a clave that Hacienda has not received. */
  findResult(clave: string): Promise<ReceptionResult | null>;
  submitDocument(content: FiscalContent, xmlBase64: string): Promise<ReceptionResult>;
}

const PENDING_RESULT: ReceptionResult = { status: 'sent', message: null, replyBase64: null };

function buildIdentification(party: Party | null): object | undefined {
  if (!party?.taxIdType || !party.taxIdNumber || party.taxIdNumber.length > MAX_IDENTIFICATION_LENGTH) {
    return undefined;
  }
  return { tipoIdentificacion: TAX_ID_TYPE_CODES[party.taxIdType], numeroIdentificacion: party.taxIdNumber };
}

export function createReceptionClient(apiUrl: string, tokenProvider: TokenProvider): ReceptionClient {
  async function sendWithToken(path: string, body?: object): Promise<HaciendaResponse> {
    const authorization = `bearer ${await tokenProvider.getAccessToken()}`;
    const request = body
      ? {
          method: 'POST',
          headers: { authorization, 'content-type': 'application/json' },
          body: JSON.stringify(body),
        }
      : { headers: new Headers({ authorization }) };
    return sendHaciendaRequest(apiUrl + path, request);
  }

  async function sendRequest(path: string, body?: object): Promise<HaciendaResponse> {
    const response = await sendWithToken(path, body);
    if (response.status !== 401) {
      return response;
    }
    tokenProvider.discardTokens();
    return sendWithToken(path, body);
  }

  async function findResult(clave: string): Promise<ReceptionResult | null> {
    const response = await sendRequest(`/recepcion/${clave}`);
    // The documentation promises 404, but the sandbox answers 400 with this cause.
    if (response.status === 404 || response.errorCause.includes('no ha sido recibido')) {
      return null;
    }
    const { 'ind-estado': state, 'respuesta-xml': replyBase64 } = parseResponse(
      response,
      statusResponseSchema,
    );
    if (state === 'error') {
      throw new HaciendaError('unreachable', `clave ${clave} has ind-estado "error"`);
    }
    if ((state !== 'aceptado' && state !== 'rechazado') || !replyBase64) {
      return PENDING_RESULT;
    }
    return {
      status: state === 'aceptado' ? 'accepted' : 'rejected',
      message: readReplyMessage(replyBase64),
      replyBase64,
    };
  }

  return {
    findResult,
    async submitDocument({ clave, issuedAt, issuer, receiver }, xmlBase64) {
      const response = await sendRequest('/recepcion', {
        clave,
        fecha: formatCostaRicaTime(issuedAt),
        emisor: buildIdentification(issuer),
        receptor: buildIdentification(receiver),
        comprobanteXml: xmlBase64,
      });
      if (
        response.status === 201 ||
        response.status === 202 ||
        response.errorCause.includes('ya fue recibido')
      ) {
        return PENDING_RESULT;
      }
      if (response.status !== 400 || response.errorCause === '') {
        throw createStatusError(response);
      }
      // A refusal is final only if no earlier submission of the clave arrived.
      return (
        (await findResult(clave)) ?? { status: 'rejected', message: response.errorCause, replyBase64: null }
      );
    },
  };
}
