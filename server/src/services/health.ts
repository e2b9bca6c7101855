import type { Context } from '../context';

/** Fails, as any other call would, while the database is away. */
export async function checkHealth({ db }: Context): Promise<{ status: 'ok' }> {
  await db.query('SELECT 1');
  return { status: 'ok' };
}
