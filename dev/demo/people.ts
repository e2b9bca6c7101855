import type { TestLogin } from '../previewHost';

/** The first member of each owns it. */
export const GUILDS = [
  { name: 'Towpath Tidiers', members: ['maya', 'tomasz_k', 'priya', 'old_heron', 'bex'] },
  {
    name: 'Sunday Sweepers',
    members: ['gareth', 'noor_h', 'jules', 'wombling_will', 'ines', 'kofi', 'dog_walker_dee'],
  },
  { name: 'Kiln Wood Friends', members: ['rowan', 'mei_lin'] },
] as const;

export const MODERATOR = 'moderator';
export const SPAMMER = 'cheap_skips_4u';
export const VOLUNTEERS = [...GUILDS.flatMap(guild => guild.members), 'sam', 'hattie'] as const;

export type Username = (typeof VOLUNTEERS)[number] | typeof MODERATOR | typeof SPAMMER;

export const emailOf = (username: Username) => `${username}@example.org`;

export const TEST_LOGINS: TestLogin[] = [
  { email: emailOf('maya'), about: 'Owns a guild, has saved spots' },
  { email: emailOf('gareth'), about: 'Owns a full guild' },
  { email: emailOf('sam'), about: 'Has no guild yet' },
  { email: emailOf(MODERATOR), about: 'Has flags to review' },
];
