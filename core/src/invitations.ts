import { plainText } from './typing';

/** Leaves out the look-alikes 0, O, 1, I and L. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;

const LINK_START = 'tidyround://join/';
const CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const SEPARATORS = /[\s\u2010-\u2015\u2212"'\u2018-\u201F.,_*`-]/g;
// Both take the last match, since a guild's name comes first and may look like either.
const AFTER_LINK = new RegExp(String.raw`^[\s\S]*${LINK_START}([\w-]*)`, 'i');
const AFTER_LABEL = /^[\s\S]*CODE:\s*(\w{4}\W?\w{4})\b/;

/** In two groups, to be read out or copied by hand. */
export function formatInviteCode(code: string): string {
  const half = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, half)}-${code.slice(half)}`;
}

export function inviteLink(code: string): string {
  return LINK_START + code;
}

/** The code stands beside the link because many messengers do not open an app's own links. */
export function invitationText(guildName: string, code: string): string {
  // The space ends the link in a field that drops line breaks.
  return [
    `Join my guild “${guildName}” on Tidyround: ${inviteLink(code)} `,
    `Or open the Guild tab and enter this code: ${formatInviteCode(code)}`,
  ].join('\n\n');
}

export type InviteCodeReading = { code: string } | { code: null; problem: string };

/** Reads a code as people type it, or finds it in a pasted link or invitation. */
export function readInviteCode(typed: string): InviteCodeReading {
  const text = plainText(typed.normalize('NFKC')).toUpperCase();
  const found = AFTER_LINK.exec(text) ?? AFTER_LABEL.exec(text);
  const code = (found?.[1] ?? text).replace(SEPARATORS, '');

  if (CODE.test(code)) return { code };
  const hasLookAlike = code.length === INVITE_CODE_LENGTH && /[0O1IL]/.test(code);
  return {
    code: null,
    problem: hasLookAlike
      ? 'Invite codes never have 0, O, 1, I or L. Check those characters'
      : `An invite code has ${INVITE_CODE_LENGTH} letters and digits`,
  };
}

/** What an invitation link holds in the place of the code, or null for any other link. */
export function codeInLink(url: string): string | null {
  return AFTER_LINK.exec(url)?.[1] ?? null;
}
