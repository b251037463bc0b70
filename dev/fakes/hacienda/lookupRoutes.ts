import { filterBySearch, normalizeSearchText } from '@carreta/domain/utils/search';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { isRegisteredTaxId, type HaciendaState } from './haciendaState';
import { CATALOG } from '../../seed/catalogData';

/** The demo catalog's codes stand in for the 20,000 of CABYS. */
const CABYS_ENTRIES = Object.entries(CATALOG).flatMap(([category, families]) =>
  Object.entries(families).map(([name, { cabys, isBasicBasket }]) => ({
    codigo: cabys,
    descripcion: `${name} (${category.toLowerCase()})`,
    impuesto: isBasicBasket ? 1 : 13,
  })),
);

const ACTIVITIES = [
  { estado: 'A', tipo: 'P', codigo: '4711.2', descripcion: 'Pulperías y minisúper' },
  { estado: 'A', tipo: 'S', codigo: '4630.4', descripcion: 'Venta al por mayor de alimentos y bebidas' },
  { estado: 'I', tipo: 'S', codigo: '5610.0', descripcion: 'Restaurantes y sodas' },
];

export function registerLookupRoutes(server: FastifyInstance, { lookupUrls }: HaciendaState): void {
  server.get('/fe/cabys', (request) => {
    lookupUrls.push(request.url);
    const { q, top } = z.object({ q: z.string(), top: z.coerce.number() }).parse(request.query);
    const entries = filterBySearch(CABYS_ENTRIES, q, (entry) => normalizeSearchText(entry.descripcion));
    return { total: entries.length, cantidad: Math.min(top, entries.length), cabys: entries.slice(0, top) };
  });

  server.get('/fe/ae', (request, reply) => {
    lookupUrls.push(request.url);
    const { identificacion } = z.object({ identificacion: z.string() }).parse(request.query);
    if (!isRegisteredTaxId(identificacion)) {
      return reply.status(404).send({ code: 404 });
    }
    const isLegalEntity = identificacion.length === 10;
    return reply.send({
      nombre: isLegalEntity ? 'COMERCIAL EL ROBLE SOCIEDAD ANONIMA' : 'MARIA FERNANDA SOLANO VARGAS',
      tipoIdentificacion: isLegalEntity ? '02' : '01',
      actividades: ACTIVITIES,
    });
  });
}
