import type { Clock } from '@tidyround/core';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Mailer } from './messaging/mail';
import type { SmsSender } from './messaging/sms';
import type { Settings } from './settings';

/** Everything outside the process that the server uses. An entry point hands it in. */
export interface Context {
  db: Pool;
  settings: Settings;
  mailer: Mailer;
  /** Null where no SMS gateway is set up. */
  sms: SmsSender | null;
  clock: Clock;
  logger: Logger;
}
