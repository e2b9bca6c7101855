import { randomInt } from 'node:crypto';
import {
  type CodeRequest,
  MINUTE_MS,
  SIGN_IN_CODE,
  type VerifyReply,
  type VerifyRequest,
} from '@tidyround/core';
import type { Context } from '../context';
import { openAccount } from '../db/accounts';
import { inTransaction } from '../db/pool';
import { findProfile } from '../db/profiles';
import { attemptCode, type HashedCode, replaceCode } from '../db/signInCodes';
import { InvalidRequest, Refusal } from '../errors';
import { codeMail, codeSms } from '../messaging/codeMessages';
import { digest } from './digest';
import { spendLimit, withinLimit } from './limits';
import { startSignIn } from './signIns';

const addressOf = ({ email, phone = '' }: CodeRequest) => email ?? phone;

function hashed(context: Context, address: string, code: string): HashedCode {
  return {
    addressHash: digest(context, 'address', address),
    codeHash: digest(context, 'code', `${address} ${code}`),
  };
}

function senderFor({ mailer, sms }: Context, request: CodeRequest) {
  const to = addressOf(request);
  if (request.email) {
    return (code: string) => mailer.send(codeMail(to, code));
  }
  if (sms) {
    return (code: string) => sms.send(codeSms(to, code));
  }
  throw new InvalidRequest('phone', 'This server cannot send SMS. Use an email address');
}

function deliveryFailure(
  { logger }: Context,
  error: NodeJS.ErrnoException & { responseCode?: number },
): Refusal {
  // The error's message stays out of the log, because mail servers quote the address.
  const cause = { reason: error.code ?? error.name, status: error.responseCode };
  logger.error(cause, 'A sign-in code could not be sent');
  const advice = 'The code could not be sent. Check what you typed, or try again in a moment.';
  return new Refusal(503, 'delivery_failed', advice);
}

export async function sendCode(context: Context, request: CodeRequest, ip: string): Promise<void> {
  const address = addressOf(request);
  const send = senderFor(context, request);
  await spendLimit(context, 'codesPerIp', ip);

  const { digits, lifeMinutes } = SIGN_IN_CODE;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const deliver = () =>
    send(code).catch(error => {
      throw deliveryFailure(context, error);
    });
  // Sent before it is stored: a failed send ends no earlier code and costs the person no try.
  await withinLimit(context, 'codesPerAddressDaily', address, () =>
    withinLimit(context, 'codesPerAddress', address, deliver),
  );
  const expiresAt = new Date(context.clock.now().getTime() + lifeMinutes * MINUTE_MS);
  await replaceCode(context.db, hashed(context, address, code), expiresAt);
}

export async function verifyCode(context: Context, request: VerifyRequest): Promise<VerifyReply> {
  const { db, clock } = context;
  const address = addressOf(request);
  const attempt = await attemptCode(db, hashed(context, address, request.code), clock.now());
  if (!attempt) {
    throw new Refusal(401, 'code_expired', 'This code no longer works. Ask for a new one.');
  }
  const { correct, attempts_left } = attempt;
  if (!correct) {
    const advice = attempts_left > 0 ? 'Check it and try again.' : 'Ask for a new one.';
    throw new Refusal(401, 'wrong_code', `That is not the code. ${advice}`, { attempts_left });
  }
  return inTransaction(db, async tx => {
    const accountId = await openAccount(tx, address, clock.now());
    const tokens = await startSignIn(context, accountId, tx);
    return { ...tokens, profile: await findProfile(tx, accountId, clock.now()) };
  });
}
