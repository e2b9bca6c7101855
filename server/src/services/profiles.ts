import type { Profile, ProfileChanges } from '@tidyround/core';
import type { Context } from '../context';
import { violates } from '../db/failures';
import type { Queryable } from '../db/pool';
import {
  findProfile,
  insertProfile,
  lockProfiles,
  updateProfile,
  updateRole,
  usernameExists,
} from '../db/profiles';
import { InvalidRequest, Refusal, SetupProblem, SignInRequired } from '../errors';

export async function isUsernameFree({ db }: Context, username: string): Promise<boolean> {
  return !(await usernameExists(db, username));
}

export async function readProfile({ db, clock }: Context, id: string): Promise<Profile> {
  const profile = await findProfile(db, id, clock.now());
  if (!profile) {
    throw new SignInRequired();
  }
  return profile;
}

/** Safe to repeat with the same username, as a phone that lost the reply will. */
export async function createProfile(
  { db, clock }: Context,
  accountId: string,
  username: string,
): Promise<Profile> {
  await insertProfile(db, accountId, username, clock.now());
  const profile = await findProfile(db, accountId, clock.now());
  if (!profile) {
    throw new Refusal(409, 'username_taken', 'Username taken');
  }
  if (profile.username !== username) {
    throw new Refusal(409, 'profile_exists', `Your username is already ${profile.username}.`);
  }
  return profile;
}

export async function changeProfile(context: Context, id: string, changes: ProfileChanges) {
  await updateProfile(context.db, id, changes).catch(error => {
    throw violates(error, 'profiles_region_id_fkey')
      ? new InvalidRequest('region_id', 'There is no such region')
      : error;
  });
  return readProfile(context, id);
}

/** Returns the username as its owner writes it. */
export async function setRole(db: Queryable, username: string, role: Profile['role']) {
  const changed = await updateRole(db, username, role);
  if (!changed) {
    throw new SetupProblem(`Nobody has the username "${username}". They must sign up first.`);
  }
  return changed.username;
}

/** The first lock of any transaction that a person starts: their writes run one at a time. */
export async function lockProfile(tx: Queryable, id: string): Promise<void> {
  if ((await lockProfiles(tx, [id])) === 0) {
    throw new SignInRequired();
  }
}
