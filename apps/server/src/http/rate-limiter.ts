import { createHmac } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { CompiledQuery } from 'kysely';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/schema';
import { ApiError } from './api-error';

const MINUTE_SEC = 60;
const HOUR_SEC = 3600;

/** `points` requests in each window of `duration` seconds. */
const DEFAULT_RATE_LIMITS = {
  codesPerAddress: { points: 10, duration: HOUR_SEC },
  codesPerClient: { points: 100, duration: HOUR_SEC },
  guessesPerAddress: { points: 30, duration: 24 * HOUR_SEC },
  guessesPerClient: { points: 300, duration: HOUR_SEC },
  uploadsPerAccount: { points: 2000, duration: HOUR_SEC },
  requestsPerAccount: { points: 20_000, duration: MINUTE_SEC },
  requestsPerClient: { points: 20_000, duration: MINUTE_SEC },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

export interface RateLimiter {
  /** Counts one request against `key`, and throws a 429 once the limit is exceeded. */
  consume(limitName: keyof RateLimits, key: string): Promise<void>;
}

/** An IPv6 subscriber controls a whole /64, so that prefix is the client. */
export function getClientKey({ ip }: FastifyRequest): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}

export function createRateLimiter(
  db: Database,
  hashKey: Buffer,
  overrides: Partial<RateLimits> = {},
): RateLimiter {
  const storeOptions = {
    storeType: 'pool',
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) =>
        db.executeQuery(CompiledQuery.raw(text, values)),
    },
    tableName: 'rate_limits',
    tableCreated: true,
  };
  const limiters = mapValues({ ...DEFAULT_RATE_LIMITS, ...overrides }, (limit, name) =>
    // Every request counts against one of these, so they are per process and cost no database write.
    name === 'requestsPerAccount' || name === 'requestsPerClient'
      ? new RateLimiterMemory(limit)
      : new RateLimiterPostgres({ ...limit, ...storeOptions, keyPrefix: name }),
  );

  return {
    async consume(limitName, key) {
      try {
        // Keyed, because an unkeyed hash of an address is reversed by guessing.
        await limiters[limitName].consume(
          createHmac('sha256', hashKey).update(key).digest('base64url'),
        );
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSec = String(Math.ceil(error.msBeforeNext / 1000));
        throw new ApiError(
          429,
          'rate_limited',
          `The limit ${limitName} is exceeded; retry in ${retryAfterSec} s`,
          { 'retry-after': retryAfterSec },
        );
      }
    },
  };
}
