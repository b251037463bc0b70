import { setTimeout as sleep } from 'node:timers/promises';
import type { CabysEntry, Taxpayer } from '@carreta/domain/api/eBilling';
import { getIvaRateId } from '@carreta/domain/countries/ivaRates';
import { ACTIVITY_CODE_PATTERN, issuerFieldsSchema } from '@carreta/domain/ebilling/validation';
import { LruMap } from 'toad-cache';
import { z } from 'zod';
import { TAX_ID_TYPE_CODES } from './codes';
import { HaciendaError, parseResponse, sendHaciendaRequest, type HaciendaResponse } from './request';

/** Hacienda blocks an address for ten minutes above 10 requests a second. This allows 4 per server instance. */
const REQUEST_INTERVAL_MS = 250;
const MAX_QUEUE_DELAY_MS = 5_000;
const BLOCK_DURATION_MS = 10 * 60_000;
const CACHE_ENTRY_COUNT = 2_000;
const CACHE_TTL_MS = 24 * 3_600_000;
const CABYS_RESULT_COUNT = 20;

const cabysResponseSchema = z.object({
  cabys: z
    .array(
      z.object({ codigo: z.string(), descripcion: z.string(), impuesto: z.number().nullable().catch(null) }),
    )
    .default([]),
});

const taxpayerResponseSchema = z.object({
  nombre: z.string(),
  tipoIdentificacion: z.string().nullish(),
  actividades: z
    .array(z.object({ codigo: z.coerce.string(), descripcion: z.string(), estado: z.string().default('A') }))
    .default([]),
});

/** Each function throws HaciendaError when Hacienda cannot answer. */
export interface LookupClient {
  searchCabys(query: string): Promise<CabysEntry[]>;
  findTaxpayer(taxId: string): Promise<Taxpayer | null>;
}

/** Caches every result but null, so that a taxpayer is found as soon as they register. */
function cacheResults<Value>(loadValue: (key: string) => Promise<Value>): (key: string) => Promise<Value> {
  const cache = new LruMap<Value>(CACHE_ENTRY_COUNT, CACHE_TTL_MS);
  return async (key) => {
    const cachedValue = cache.get(key.toLowerCase());
    if (cachedValue) {
      return cachedValue;
    }
    const value = await loadValue(key);
    cache.set(key.toLowerCase(), value);
    return value;
  };
}

export function createLookupClient(lookupUrl: string): LookupClient {
  let nextRequestTimeMs = 0;

  async function sendThrottledRequest(
    path: string,
    query: Record<string, string>,
  ): Promise<HaciendaResponse> {
    const delayMs = Math.max(0, nextRequestTimeMs - performance.now());
    if (delayMs > MAX_QUEUE_DELAY_MS) {
      throw new HaciendaError(
        'unreachable',
        `the rate limit allows the next request in ${Math.round(delayMs)} ms`,
      );
    }
    nextRequestTimeMs = performance.now() + delayMs + REQUEST_INTERVAL_MS;
    await sleep(delayMs);
    const response = await sendHaciendaRequest(`${lookupUrl}${path}?${new URLSearchParams(query)}`);
    if (response.status === 429) {
      nextRequestTimeMs = performance.now() + BLOCK_DURATION_MS;
    }
    return response;
  }

  async function searchCabys(query: string): Promise<CabysEntry[]> {
    const response = await sendThrottledRequest('/fe/cabys', { q: query, top: String(CABYS_RESULT_COUNT) });
    const entries = response.status === 404 ? [] : parseResponse(response, cabysResponseSchema).cabys;
    return entries.map(({ codigo, descripcion, impuesto }) => ({
      code: codigo,
      description: descripcion,
      ivaRateId:
        impuesto === null
          ? null
          : getIvaRateId({ taxPercent: String(impuesto), taxRateCode: null, factoryTaxCode: null }),
    }));
  }

  async function findTaxpayer(taxId: string): Promise<Taxpayer | null> {
    const response = await sendThrottledRequest('/fe/ae', { identificacion: taxId });
    if (response.status === 400 || response.status === 404) {
      return null;
    }
    const { nombre, tipoIdentificacion, actividades } = parseResponse(response, taxpayerResponseSchema);
    const taxIdTypes = issuerFieldsSchema.shape.taxIdType.options;
    return {
      name: nombre,
      taxIdType: taxIdTypes.find((type) => TAX_ID_TYPE_CODES[type] === tipoIdentificacion) ?? null,
      activities: actividades
        .filter(({ codigo, estado }) => estado === 'A' && ACTIVITY_CODE_PATTERN.test(codigo))
        .map(({ codigo, descripcion }) => ({ code: codigo, description: descripcion })),
    };
  }

  return { searchCabys: cacheResults(searchCabys), findTaxpayer: cacheResults(findTaxpayer) };
}
