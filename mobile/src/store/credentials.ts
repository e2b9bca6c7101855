import { idSchema, tokensReply } from '@tidyround/core';
import type { z } from 'zod';
import type { TokenVault } from '../device/storage';
import type { Credentials } from '../lib/client';
import { recordFormat } from '../lib/records';
import { takingTurns } from '../lib/turns';

/** One secret holds the tokens and their account, so a crash can never pair them wrongly. */
const signInSchema = tokensReply.extend({ account_id: idSchema.nullable() });
const signInFormat = recordFormat(signInSchema);
type SignIn = z.infer<typeof signInSchema>;

export interface KeptCredentials extends Credentials {
  /** Rejects when the keychain cannot be read. */
  restore(): Promise<SignIn | null>;
  /** Starts another sign-in, or ends this one. */
  replace(signIn: SignIn | null): Promise<void>;
}

export function keepCredentials(vault: TokenVault): KeptCredentials {
  const inTurn = takingTurns();
  let current: SignIn | null = null;
  let generation = 0;

  /** If the keychain refuses, the sign-in still lasts until the app closes. */
  async function keep(signIn: SignIn | null) {
    current = signIn;
    const write = () => (signIn ? vault.write(signInFormat.encode(signIn)) : vault.clear());
    await inTurn(write).catch(() => undefined);
  }

  return {
    tokens: () => current,
    generation: () => generation,
    rotate: tokens => keep(current && { ...current, ...tokens }),
    replace(signIn) {
      generation += 1;
      return keep(signIn);
    },
    async restore() {
      current = signInFormat.decode(await vault.read()) ?? null;
      return current;
    },
  };
}
