import { randomInt } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH, readInviteCode } from '@tidyround/core';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { withinLimit } from './limits';

class UnknownCode extends Refusal {
  constructor(message = 'No guild has this code. Check it, or ask the owner for the current one.') {
    super(404, 'unknown_code', message);
  }
}

export function newInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join('');
}

/** Tries a code as it was typed. `attempt` gives undefined for an unknown one, which is counted. */
export async function tryInviteCode<Result>(
  context: Context,
  userId: string,
  typed: string,
  attempt: (code: string) => Promise<Result | undefined>,
): Promise<Result> {
  const reading = readInviteCode(typed);
  const result = await withinLimit(
    context,
    'unknownInviteCodes',
    userId,
    async () => (reading.code === null ? undefined : attempt(reading.code)),
    found => found === undefined,
  );
  if (reading.code === null) throw new UnknownCode(reading.problem);
  if (result === undefined) throw new UnknownCode();
  return result;
}
