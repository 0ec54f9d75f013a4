import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/body_health';
export const API_PORT = Number(process.env.PORT ?? 3000);
export const APP_PORT = Number(process.env.APP_PORT ?? 8081);
export const LOOPBACK_HOST = '127.0.0.1';
