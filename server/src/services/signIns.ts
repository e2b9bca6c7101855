import { randomBytes } from 'node:crypto';
import { DAY_MS, type Tokens } from '@tidyround/core';
import jwt from 'jsonwebtoken';
import type { Context } from '../context';
import { inTransaction, type Queryable } from '../db/pool';
import {
  type Caller,
  deleteSignInByToken,
  findCaller,
  insertSignIn,
  lockSignInByToken,
  saveRefreshToken,
  type SignIn,
} from '../db/signIns';
import { SignInRequired } from '../errors';
import { digest } from './digest';

const ACCESS_TOKEN_LIFE_S = 15 * 60;
const SIGN_IN_IDLE_DAYS = 180;

const nowInSeconds = ({ clock }: Context) => Math.floor(clock.now().getTime() / 1000);
const hashOf = (context: Context, refreshToken: string) => digest(context, 'token', refreshToken);

async function issueTokens(
  context: Context,
  tx: Queryable,
  signIn: SignIn,
  refreshToken: string,
): Promise<Tokens> {
  const expiresAt = new Date(context.clock.now().getTime() + SIGN_IN_IDLE_DAYS * DAY_MS);
  await saveRefreshToken(tx, signIn, hashOf(context, refreshToken), expiresAt);
  const claims = { sub: signIn.account_id, sid: signIn.id, iat: nowInSeconds(context) };
  return {
    access_token: jwt.sign(claims, context.settings.secretKey, { expiresIn: ACCESS_TOKEN_LIFE_S }),
    refresh_token: refreshToken,
  };
}

export async function startSignIn(
  context: Context,
  accountId: string,
  db: Queryable = context.db,
): Promise<Tokens> {
  const signIn = await insertSignIn(db, accountId);
  return issueTokens(context, db, signIn, randomBytes(32).toString('base64url'));
}

/**
 * A token's successor is derived from it, so a phone that lost the reply gets the same one again.
 * Once the successor has been used, two parties hold the chain, and the sign-in ends for both.
 */
export async function refreshSignIn(context: Context, refreshToken: string): Promise<Tokens> {
  const tokenHash = hashOf(context, refreshToken);
  const tokens = await inTransaction(context.db, async tx => {
    const signIn = await lockSignInByToken(tx, tokenHash, context.clock.now());
    if (!signIn) {
      return null;
    }
    const generation = signIn.token_generation + 1;
    if (generation < signIn.generation) {
      await deleteSignInByToken(tx, tokenHash);
      return null;
    }
    const successor = digest(context, 'successor', refreshToken);
    return issueTokens(context, tx, { ...signIn, generation }, successor);
  });
  if (!tokens) {
    throw new SignInRequired();
  }
  return tokens;
}

export function endSignIn(context: Context, refreshToken: string): Promise<void> {
  return deleteSignInByToken(context.db, hashOf(context, refreshToken));
}

function signInIdOf(context: Context, accessToken: string): string {
  try {
    const claims = jwt.verify(accessToken, context.settings.secretKey, {
      algorithms: ['HS256'],
      clockTimestamp: nowInSeconds(context),
    });
    return (claims as { sid: string }).sid;
  } catch {
    throw new SignInRequired();
  }
}

/** Asks the database every time, so that suspension, roles and sign-out take effect at once. */
export async function identify(context: Context, accessToken: string): Promise<Caller> {
  const caller = await findCaller(context.db, signInIdOf(context, accessToken));
  if (!caller) {
    throw new SignInRequired();
  }
  return caller;
}
