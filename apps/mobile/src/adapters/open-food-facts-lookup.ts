import { normalizeBarcode } from '@bht/domain/diet';
import { uniq } from 'es-toolkit/array';
import { withTimeout } from 'es-toolkit/promise';
import ky from 'ky';
import { z } from 'zod';
import type { FoodLookup, OnlineProduct } from '../ports/food-lookup';
import { PRODUCT_FIELDS, productSchema } from './open-food-facts-product';

const TIMEOUT_MS = 10_000;
const SEARCH_PAGE_SIZE = 10;
const SHORT_CODE_LENGTH = 8;

// An unknown code is a 404 and a malformed one a 200. Neither has a `product`.
const productResponseSchema = z.object({ status: z.number(), product: productSchema.optional() });
const searchResponseSchema = z.object({ products: z.array(productSchema) });

interface OpenFoodFactsSettings {
  baseUrl: string;
  /** Open Food Facts asks for `AppName/Version (contact)`. */
  userAgent: string;
  fetch: typeof fetch;
}

/** Rejects if the service is unreachable or overloaded. It never retries: requests are rate-limited. */
export function createOpenFoodFactsLookup(
  settings: OpenFoodFactsSettings,
): FoodLookup<OnlineProduct> {
  const client = ky.create({
    prefixUrl: settings.baseUrl,
    headers: { 'User-Agent': settings.userAgent },
    fetch: settings.fetch,
    retry: 0,
    timeout: TIMEOUT_MS,
    throwHttpErrors: (status) => status !== 404,
  });

  // ky's own timeout ends when the headers arrive, so it would miss a stalled body.
  function getJson(
    path: string,
    parameters: Record<string, string | number> = {},
  ): Promise<unknown> {
    const searchParams = { ...parameters, fields: PRODUCT_FIELDS };
    return withTimeout(() => client.get(path, { searchParams }).json(), TIMEOUT_MS);
  }

  return {
    async byBarcode(code) {
      // The service pads codes itself, but does not expand UPC-E.
      const forms =
        code.length === SHORT_CODE_LENGTH ? uniq([code, normalizeBarcode(code)]) : [code];
      for (const form of forms) {
        const { product } = productResponseSchema.parse(await getJson(`api/v2/product/${form}`));
        if (product) return { ...product, barcode: code };
      }
      return null;
    },
    async search(text) {
      const body = await getJson('cgi/search.pl', {
        search_terms: text,
        search_simple: 1,
        action: 'process',
        json: 1,
        page_size: SEARCH_PAGE_SIZE,
      });
      return searchResponseSchema.parse(body).products.filter(({ name }) => name !== undefined);
    },
  };
}
