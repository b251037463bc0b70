import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  findOutageStatus,
  isRegisteredTaxId,
  type HaciendaState,
  type ReceivedDocument,
} from './haciendaState';
import { inspectDocument, readElement, type Rejection } from './inspectDocument';
import { findAuthorizedIssuerId } from './tokenRoute';

const identificationSchema = z.object({
  tipoIdentificacion: z.string().length(2),
  numeroIdentificacion: z.string().max(12),
});

const submissionSchema = z.object({
  clave: z.string().length(50),
  fecha: z.iso.datetime({ offset: true }),
  emisor: identificationSchema,
  receptor: identificationSchema.optional(),
  comprobanteXml: z.base64(),
});

type Submission = Omit<ReceivedDocument, 'rejection'>;

function findRejection(state: HaciendaState, { clave, realm, issuerId, xml }: Submission): Rejection | null {
  const consecutivo = readElement(xml, 'NumeroConsecutivo');
  const earlierDocuments = [...state.documentsByClave.values()].filter(
    (document) => document.issuerId === issuerId && document.realm === realm,
  );
  const referencedClave = readElement(readElement(xml, 'InformacionReferencia'), 'Numero');
  const hasRejectedReference = Boolean(state.documentsByClave.get(referencedClave)?.rejection);

  if (readElement(readElement(xml, 'Emisor'), 'Numero') !== issuerId) {
    return { code: -85, text: 'El usuario que envía el comprobante pertenece a otro obligado tributario.' };
  }
  if (readElement(xml, 'Clave') !== clave || clave.slice(21, 41) !== consecutivo) {
    return { code: -1, text: 'La clave no coincide con el contenido del comprobante.' };
  }
  if (earlierDocuments.some((document) => document.clave.slice(21, 41) === consecutivo)) {
    return {
      code: -99,
      text: 'La numeración consecutiva del comprobante ya existe en nuestras bases de datos.',
    };
  }
  if (xml.includes('<NotaCreditoElectronica') && hasRejectedReference) {
    return { code: -1, text: 'El documento de referencia fue rechazado.' };
  }
  if (
    state.modesByIssuerId.get(issuerId) === 'rechazado' ||
    !isRegisteredTaxId(readElement(readElement(xml, 'Receptor'), 'Numero'))
  ) {
    return {
      code: -38,
      text: 'El número de identificación del receptor no corresponde a un registro válido.',
    };
  }
  return inspectDocument(xml);
}

/** Unlike Hacienda's, this reply is abridged and unsigned. */
function buildReplyXml({ clave, rejection }: ReceivedDocument): string {
  const detail = rejection
    ? `codigo, mensaje, fila, columna&#13;\n${rejection.code}, ""${rejection.text}"", 0, 0&#13;\n`
    : '.';
  return `<?xml version="1.0" encoding="UTF-8"?>
<MensajeHacienda xmlns="https://cdn.comprobanteselectronicos.go.cr/xml-schemas/v4.4/mensajeHacienda">
  <Clave>${clave}</Clave>
  <Mensaje>${rejection ? 3 : 1}</Mensaje>
  <EstadoMensaje>${rejection ? 'Rechazado' : 'Aceptado'}</EstadoMensaje>
  <DetalleMensaje>${detail}</DetalleMensaje>
</MensajeHacienda>`;
}

function sendErrorCause(reply: FastifyReply, cause: string): FastifyReply {
  return reply.status(400).header('x-error-cause', cause).send();
}

export function registerReceptionRoutes(server: FastifyInstance, state: HaciendaState, realm: string): void {
  const path = `/${realm}/recepcion/v1/recepcion`;

  function requireIssuer(
    handleRequest: (request: FastifyRequest, reply: FastifyReply, issuerId: string) => FastifyReply,
  ) {
    return (request: FastifyRequest, reply: FastifyReply): FastifyReply => {
      const issuerId = findAuthorizedIssuerId(state, realm, request.headers.authorization);
      if (issuerId === undefined) {
        return reply.status(401).send();
      }
      const outageStatus = findOutageStatus(state, issuerId);
      return outageStatus ? reply.status(outageStatus).send() : handleRequest(request, reply, issuerId);
    };
  }

  function receiveDocument(request: FastifyRequest, reply: FastifyReply, issuerId: string): FastifyReply {
    const { success, data } = submissionSchema.safeParse(request.body);
    if (!success) {
      return sendErrorCause(reply, 'El formato de la solicitud es incorrecto.');
    }
    const { clave, comprobanteXml } = data;
    if (state.documentsByClave.has(clave)) {
      return sendErrorCause(reply, `El comprobante [${clave}] ya fue recibido anteriormente.`);
    }
    const submission = { clave, realm, issuerId, xml: Buffer.from(comprobanteXml, 'base64').toString() };
    state.documentsByClave.set(clave, { ...submission, rejection: findRejection(state, submission) });
    if (state.modesByIssuerId.get(issuerId) === 'lost_response') {
      request.socket.destroy();
      return reply.hijack();
    }
    return reply.status(202).header('location', `${path}/${clave}`).send();
  }

  function sendStatus(request: FastifyRequest, reply: FastifyReply, issuerId: string): FastifyReply {
    const { clave } = z.object({ clave: z.string() }).parse(request.params);
    const document = state.documentsByClave.get(clave);
    if (document?.issuerId !== issuerId || document.realm !== realm) {
      return sendErrorCause(reply, `El comprobante [${clave}] no ha sido recibido.`);
    }
    const header = { clave, fecha: readElement(document.xml, 'FechaEmision') };
    if (state.modesByIssuerId.get(issuerId) === 'delay') {
      return reply.send({ ...header, 'ind-estado': 'procesando' });
    }
    return reply.send({
      ...header,
      'ind-estado': document.rejection ? 'rechazado' : 'aceptado',
      'respuesta-xml': Buffer.from(buildReplyXml(document)).toString('base64'),
    });
  }

  server.post(path, requireIssuer(receiveDocument));
  server.get(`${path}/:clave`, requireIssuer(sendStatus));
}
