import type { FastifyPluginAsync } from 'fastify';
import { OVERLOADED_CODE, PRODUCTS } from './open-food-facts-products';

function stripLeadingZeros(code: string): string {
  return code.replace(/^0+/, '');
}

/** A stand-in for the two Open Food Facts endpoints that the app calls. */
export const openFoodFactsRoutes: FastifyPluginAsync = async (app) => {
  const options = { schema: { hide: true } };

  app.get<{ Params: { code: string } }>(
    '/api/v2/product/:code',
    options,
    ({ params: { code } }, reply) => {
      if (code === OVERLOADED_CODE) return reply.code(503).send('Service Unavailable');
      if (!/^\d+$/.test(code))
        return { code, status: 0, status_verbose: 'no code or invalid code' };

      const product = PRODUCTS.find(
        (candidate) => stripLeadingZeros(candidate.code) === stripLeadingZeros(code),
      );
      return product
        ? { code: product.code, status: 1, status_verbose: 'product found', product }
        : reply.code(404).send({ code, status: 0, status_verbose: 'product not found' });
    },
  );

  app.get<{ Querystring: { search_terms?: string } }>('/cgi/search.pl', options, ({ query }) => {
    const text = query.search_terms?.toLowerCase() ?? '';
    const products = PRODUCTS.filter(({ product_name: name, brands = '' }) =>
      `${brands} ${name}`.toLowerCase().includes(text),
    );
    return { count: products.length, page: 1, products };
  });
};
