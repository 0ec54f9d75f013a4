import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type PgBoss from 'pg-boss';
import type { Database } from './database/schema';
import type { SigningKeys } from './features/auth/signing-keys';
import type { ServedCatalog } from './features/catalog/catalogs';
import type { RateLimiter } from './http/rate-limiter';
import type { AppleIdentity } from './ports/apple-identity';
import type { Mailer } from './ports/mailer';
import type { MediaStore } from './ports/media-store';

/** What routes and jobs are given. */
export interface ServerContext {
  db: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  appleIdentity?: AppleIdentity;
  articleDirectory: string;
  catalogs: ServedCatalog[];
  keys: SigningKeys;
  rateLimiter: RateLimiter;
  jobQueue: PgBoss;
  log: FastifyBaseLogger;
  reportError: (error: unknown) => void;
}

export type RoutePlugin = FastifyPluginAsyncZod<ServerContext>;
