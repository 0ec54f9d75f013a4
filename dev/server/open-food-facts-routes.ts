import type { FastifyPluginAsync } from 'fastify';

export const openFoodFactsRoutes: FastifyPluginAsync = async () => {};
