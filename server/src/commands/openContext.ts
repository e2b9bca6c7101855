import { systemClock } from '@tidyround/core';
import type { Context } from '../context';
import { createLogger } from '../logger';
import { preparePhotoFolder } from '../media/photoFiles';
import { smtpMailer } from '../messaging/mail';
import { smsGateway } from '../messaging/sms';
import { readSettings } from '../settings';
import { openMigratedDatabase } from './command';

/** A silent database holds up no request for long, and a silent server holds no lock for long. */
const DATABASE_TIMEOUTS_MS = { query_timeout: 15_000, idle_in_transaction_session_timeout: 30_000 };

/** The real database, mailer, SMS gateway and clock, as the settings name them. */
export async function openContext(): Promise<Context> {
  const settings = readSettings(process.env);
  await preparePhotoFolder(settings.photoDir);
  return {
    settings,
    db: await openMigratedDatabase(settings.databaseUrl, DATABASE_TIMEOUTS_MS),
    mailer: smtpMailer(settings.smtpUrl, settings.mailFrom),
    sms: settings.smsGatewayUrl ? smsGateway(settings.smsGatewayUrl) : null,
    clock: systemClock,
    logger: createLogger(settings.logLevel),
  };
}
