import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { fetchJson } from './fetch-json.ts';

const CACHE_TTL_MS = 24 * 60 * 60_000;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geocoder {
  /** Resolves to null for an unknown address and rejects when the server fails. */
  findCoordinates(address: string): Promise<Coordinates | null>;
}

const decimalSchema = z.string().regex(z.regexes.number).transform(Number);
const searchResultsSchema = z.array(z.object({ lat: decimalSchema, lon: decimalSchema }));

export function createNominatimGeocoder(baseUrl: string, timeoutMs = 10_000): Geocoder {
  const cache = new LRUCache<string, z.output<typeof searchResultsSchema>>({
    max: 5000,
    ttl: CACHE_TTL_MS,
    async fetchMethod(address) {
      const query = { q: address, format: 'jsonv2', limit: '1' };
      return searchResultsSchema.parse(await fetchJson({ baseUrl, path: '/search', query, timeoutMs }));
    },
  });
  return {
    async findCoordinates(address) {
      const [result] = await cache.forceFetch(address);
      return result ? { lat: result.lat, lng: result.lon } : null;
    },
  };
}
