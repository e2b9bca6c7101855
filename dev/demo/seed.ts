import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tidyround/core';
import type { Context } from '../../server/src/context';
import { openAccount } from '../../server/src/db/accounts';
import type { Member } from '../../server/src/db/signIns';
import { raiseFlag } from '../../server/src/services/flags';
import { createGuild, joinGuild } from '../../server/src/services/guildMembership';
import { placeSpot, revisitSpot } from '../../server/src/services/historyPosts';
import { storePhoto } from '../../server/src/services/photos';
import { changeProfile, createProfile, setRole } from '../../server/src/services/profiles';
import { requireRegionAt } from '../../server/src/services/regions';
import { saveSpot } from '../../server/src/services/saved';
import { emailOf, GUILDS, MODERATOR, SPAMMER, VOLUNTEERS, type Username } from './people';
import { PLACES } from './places';
import { seededRandom } from './random';
import { drawScene } from './scenes';
import { inTown, TOWN } from './town';
import { inventVisits } from './visits';

type People = Record<Username, Member>;

async function signEveryoneUp(context: Context): Promise<People> {
  const { db, clock } = context;
  const region = await requireRegionAt(db, TOWN.centre);
  const people = {} as People;
  for (const username of [...VOLUNTEERS, MODERATOR, SPAMMER] as const) {
    const id = await openAccount(db, emailOf(username), clock.now());
    await createProfile(context, id, username);
    people[username] = await changeProfile(context, id, {
      region_id: region.id,
      location_mode: 'device',
    });
  }
  await setRole(db, MODERATOR, 'moderator');
  return people;
}

async function foundGuilds(context: Context, people: People) {
  for (const { name, members } of GUILDS) {
    const { guild } = await createGuild(context, people[members[0]].id, name);
    for (const member of members.slice(1)) {
      await joinGuild(context, people[member].id, guild?.invite_code ?? '');
    }
  }
}

function inventReports(now: Date) {
  const reports = PLACES.flatMap(([x, y, backdrop, habit, description]) => {
    const spot = { id: randomUUID(), ...inTown(x, y), text: description };
    const visits = inventVisits(habit, now, seededRandom(description));
    return visits.map((visit, index) => ({ ...visit, index, spot, backdrop }));
  });
  return reports.sort((one, other) => one.at - other.at);
}
type Report = ReturnType<typeof inventReports>[number];

async function photograph(
  context: Context,
  author: Member,
  { spot, backdrop, status, index }: Report,
) {
  const litterSeed = status === 'cleared' ? null : spot.text + index;
  return storePhoto(
    context,
    author.id,
    await drawScene({ backdrop, place: spot.text, litterSeed }),
  );
}

function post(context: Context, author: Member, report: Report, photo_key?: string) {
  const { spot, index, status, note } = report;
  return index === 0
    ? placeSpot(context, author, { ...spot, photo_key, is_public_place: true })
    : revisitSpot(context, author, spot.id, {
        id: randomUUID(),
        status_reported: status,
        text: note,
        photo_key,
      });
}

async function giveModeratorWork(context: Context, people: People, { spot, by }: Report) {
  const advert = {
    id: randomUUID(),
    status_reported: 'unchanged',
    text: 'CHEAPEST SKIP HIRE IN TOWN!!! Message me for a quote',
  } as const;
  await revisitSpot(context, people[SPAMMER], spot.id, advert);
  for (const reporter of [people.priya, people.kofi, people.rowan]) {
    await raiseFlag(context, reporter, {
      target_type: 'update',
      target_id: advert.id,
      reason: 'spam',
    });
  }
  await raiseFlag(context, people.bex, {
    target_type: 'user',
    target_id: people[SPAMMER].id,
    reason: 'other',
    note: 'Only ever posts adverts.',
  });
  const passerBy = by === 'jules' ? people.ines : people.jules;
  await raiseFlag(context, passerBy, {
    target_type: 'spot',
    target_id: spot.id,
    reason: 'not_public_place',
  });
}

/** Plays six months of a town through the real services. A database in use is left alone. */
export async function addDemoOnce(live: Context): Promise<void> {
  const { rowCount } = await live.db.query(
    'SELECT FROM accounts UNION ALL SELECT FROM spots LIMIT 1',
  );
  if (rowCount) return;

  const now = live.clock.now();
  let time = now.getTime() - 190 * DAY_MS;
  const past: Context = { ...live, clock: { now: () => new Date(time) } };
  const people = await signEveryoneUp(past);
  await foundGuilds(past, people);

  const reports = inventReports(now);
  const photoKeys = await Promise.all(
    reports.map(report =>
      report.withPhoto ? photograph(live, people[report.by], report) : undefined,
    ),
  );
  for (const [position, report] of reports.entries()) {
    time = report.at;
    await post(past, people[report.by], report, photoKeys[position]);
  }

  const finds = reports.filter(report => report.index === 0);
  for (const { spot } of finds.slice(0, 5)) await saveSpot(live, people.maya, spot.id);
  await giveModeratorWork(live, people, finds.at(-1)!);
}
