import { DatabaseError } from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const AWAY_STATES = /^(08|53|57)/;
const NETWORK_CODES = /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)/;
/** pg gives these failures no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded|Query read timeout)|not queryable/;

export function isDatabaseAway(error: NodeJS.ErrnoException): boolean {
  const { code = '', syscall, message } = error;
  return error instanceof DatabaseError
    ? AWAY_STATES.test(code)
    : syscall === 'connect' || NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(message);
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraint;
}
