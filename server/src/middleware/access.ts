import type { Request } from 'express';
import type { Context } from '../context';
import type { Caller, Member } from '../db/signIns';
import { Refusal } from '../errors';
import { spendLimit } from '../services/limits';
import { identify } from '../services/signIns';

/** Who may call a route, and what its handler then knows about them. */
export interface UserAt {
  public: null;
  /** Signed in, perhaps without a username yet. */
  account: Caller;
  member: Member;
  moderator: Member;
}
export type Access = keyof UserAt;

export interface AccessRule<Level extends Access = Access> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  access: Level;
  /** Writes refuse suspended users unless this is set. */
  openToSuspended?: true;
}

function bearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Returns the caller if the rule lets them in, and counts the call if it is a write. */
export async function admit(context: Context, rule: AccessRule, request: Request) {
  if (rule.access === 'public') {
    return null;
  }
  const caller = await identify(context, bearerToken(request));
  if (rule.access !== 'account' && caller.username === null) {
    throw new Refusal(403, 'profile_required', 'Choose a username first.');
  }
  if (rule.access === 'moderator' && caller.role !== 'moderator') {
    throw new Refusal(403, 'moderators_only', 'Only moderators can do this.');
  }
  if (rule.method === 'get') {
    return caller;
  }
  if (caller.suspended && !rule.openToSuspended) {
    const message = `Your account is suspended. Write to ${context.settings.contactEmail} about it.`;
    throw new Refusal(403, 'suspended', message);
  }
  await spendLimit(context, 'writes', caller.id);
  return caller;
}
