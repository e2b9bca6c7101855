import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSettings } from '../server/src/settings';
import { USUAL_DATABASE_URL } from './database';

const STATE_DIR = join(__dirname, '../.dev');

/** Made once and kept, so that a restart signs nobody out. */
function localSecret(): string {
  const file = join(STATE_DIR, 'secret');
  mkdirSync(STATE_DIR, { recursive: true });
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

/** Only these variables are read, so that a `.env` made for `npm start` sends no real mail. */
export function devSettings(smtpUrl: string) {
  const { DATABASE_URL, PHOTO_DIR, HOST, PORT, LOG_LEVEL } = process.env;
  return readSettings({
    DATABASE_URL: DATABASE_URL || USUAL_DATABASE_URL,
    PHOTO_DIR: PHOTO_DIR || join(STATE_DIR, 'photos'),
    HOST,
    PORT,
    LOG_LEVEL: LOG_LEVEL || 'warn',
    JWT_SECRET: localSecret(),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Tidyround <hello@example.org>',
    TRUST_PROXY: '0',
  });
}
