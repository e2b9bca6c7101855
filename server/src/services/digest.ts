import { createHmac } from 'node:crypto';
import type { Context } from '../context';

/**
 * A hash keyed with the server's secret. Codes and addresses are few enough to try them all,
 * so a plain hash would give them away to anyone with a copy of the database.
 */
export function digest({ settings }: Context, purpose: string, value: string): string {
  return createHmac('sha256', settings.secretKey).update(`${purpose}:${value}`).digest('base64url');
}
