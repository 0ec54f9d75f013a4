import { existsSync } from 'node:fs';
import { DEFAULT_DATABASE_URL } from '@bht/server/src/settings';

if (existsSync('.env')) process.loadEnvFile();

export const DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
export const API_PORT = Number(process.env.PORT ?? 3000);
export const APP_PORT = Number(process.env.APP_PORT ?? 8081);
export const LOOPBACK_HOST = '127.0.0.1';
