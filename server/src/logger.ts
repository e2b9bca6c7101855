import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Other fields of an error can hold what users sent: PostgreSQL's `detail` quotes whole rows. */
function describeError({ name, message, code, stack }: NodeJS.ErrnoException) {
  return { type: name, message, code, stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
