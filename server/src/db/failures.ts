import { DatabaseError } from 'pg';

/** SQLSTATE codes and their classes. */
const AWAY_STATES = [
  '08', // The connection failed
  '25006', // Read-only, as after a failover
  '25P03', // A stalled transaction was ended
  '28', // The role is turned away
  '3D', // There is no such database, as during a restore
  '53', // Out of disk, memory or connections
  '55000', // Closed to new connections
  '57', // Starting, stopping or cancelled
];
const NETWORK_CODES = /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)/;
/** pg gives these failures no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded|Query read timeout)|not queryable/;

export function isDatabaseAway(error: NodeJS.ErrnoException): boolean {
  const { code = '', syscall, message } = error;
  return error instanceof DatabaseError
    ? AWAY_STATES.some(state => code.startsWith(state))
    : syscall === 'connect' || NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(message);
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraint;
}
