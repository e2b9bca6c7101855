import { randomUUID } from 'node:crypto';
import { movedBy } from '@tidyround/core';
import { searchRegions } from '@tidyround/core/regions';
import fc from 'fast-check';
import { bodyOf, LONDON, times, useServer } from './support';
import { moderatorOf } from './support/hiding';
import { Recount } from './support/recount';
import { deleted, idsOf, withPhoto } from './support/spots';
import { useTimeZone } from './support/timeZone';

useTimeZone('Pacific/Auckland');
const server = useServer();

const HOUR_S = 3600;
const CITIES = [
  { centre: LONDON, region: searchRegions('London')[0].id },
  { centre: { lat: 41.88, lng: -87.7 }, region: searchRegions('Chicago')[0].id },
];

async function newWorld() {
  await server.reset();
  server.clock.set('2026-06-29T20:00:00Z');
  const [stranger, ...authors] = await server.crowd(4);
  return {
    stranger,
    authors,
    moderate: await moderatorOf(server),
    recount: new Recount(),
    placed: 0,
  };
}

const pick = (items, index: number) => items[index % items.length];
const now = () => server.clock.now().getTime();

async function reportOf(world, { who, waited_s, photo, note }) {
  const author = pick(world.authors, who);
  const sent = { id: randomUUID(), waited_s, text: note, ...(photo && (await withPhoto(author))) };
  return { author, sent };
}

/** Each does one thing to the server, and the same to the recount. */
const ACTIONS = {
  async place(world, step) {
    const { author, sent } = await reportOf(world, { ...step, note: `Litter here ${step.which}` });
    const { centre, region } = pick(CITIES, step.which);
    const spot = { id: sent.id, region, ...movedBy(centre, { north: 60 * world.placed++ }) };
    const { update } = bodyOf(await author.place(spot, sent), 201);
    const report = { ...sent, spot, author, kind: 'initial', status_reported: 'has_trash' };
    expect(update).toMatchObject(world.recount.add(report, now()));
  },

  async revisit(world, step, { spot }) {
    const { author, sent } = await reportOf(world, step);
    const isPublic = world.recount.publicSpots.includes(spot);
    const { update } = bodyOf(
      await author.revisit(spot.id, step.status, sent),
      isPublic ? 201 : 404,
    );
    const report = { ...sent, spot, author, kind: 'revisit', status_reported: step.status };
    if (isPublic) expect(update).toMatchObject(world.recount.add(report, now()));
  },

  async edit(_, step, update) {
    const text = `Edited text ${step.which}`;
    const inTime = now() - update.received < 24 * HOUR_S * 1000;
    bodyOf(
      await update.author.send('PATCH', `/updates/${update.id}`, { text }),
      inTime ? 200 : 403,
    );
    if (inTime) update.text = text;
  },

  async delete({ recount }, _, update) {
    const { author, spot, id } = update;
    const foreseen = await author.get(`/updates/${id}/deletion`);
    const [points, status] = [recount.points(author, now()).points_total, recount.statusOf(spot)];
    await deleted(author, id);
    recount.remove(update);
    const spot_deleted = !recount.spots.includes(spot);
    const changes = !spot_deleted && recount.statusOf(spot) !== status;
    expect(foreseen).toEqual({
      points_lost: points - recount.points(author, now()).points_total,
      status_becomes: changes ? recount.statusOf(spot) : null,
      spot_deleted,
    });
  },

  async hide({ moderate }, step, update) {
    const [type, target] = step.who % 3 ? ['update', update] : ['spot', update.spot];
    await moderate('hide', type, target.id);
    target.hidden = true;
  },

  async restore({ moderate, recount }, step) {
    const hidden = [...recount.updates, ...recount.spots].filter(target => target.hidden);
    const target = pick(hidden, step.which);
    if (!target) return;
    await moderate('restore', target.spot ? 'update' : 'spot', target.id);
    target.hidden = false;
  },
};

async function storedCells() {
  const { rows } = await server.db.query(
    `SELECT coalesce(json_object_agg(concat_ws(' ', level, y, x), json_build_array(
       spot_count, open_count, lat_sum, lng_sum,
       (SELECT id FROM spots WHERE ('x' || replace(id::text, '-', ''))::bit(128) = ids))), '{}') AS cells
     FROM (
       SELECT level, y, x, sum(spot_count) AS spot_count, sum(open_count) AS open_count,
         sum(lat_sum) AS lat_sum, sum(lng_sum) AS lng_sum, bit_xor(ids) AS ids
       FROM map_cells GROUP BY 1, 2, 3) cell
     WHERE (spot_count, open_count, lat_sum, lng_sum, bit_count(ids)) <> (0, 0, 0, 0, 0)`,
  );
  return rows[0].cells;
}

async function expectAgreement({ stranger, authors, recount }) {
  for (const spot of recount.spots) {
    const { status, body } = await stranger.send('GET', `/spots/${spot.id}`);
    if (recount.publicSpots.includes(spot)) expect(body).toMatchObject(recount.page(spot).detail);
    else expect(status).toBe(404);
  }
  for (const author of authors) {
    expect((await author.get('/me')).profile).toMatchObject(recount.points(author, now()));
  }
  for (const { region } of CITIES) {
    const stats = await stranger.get(`/stats?region=${region}`);
    const months = stats.months.map(({ month }) => month);
    expect(months.at(-1)).toBe(new Date(now()).toISOString().slice(0, 7));
    expect(stats).toEqual(recount.stats(region, months));
    const { spots } = await stranger.get(`/spots?region=${region}`);
    const expected = recount.publicSpots.filter(spot => spot.region === region);
    expect(idsOf(spots).sort()).toEqual(idsOf(expected).sort());
  }
  expect(await storedCells()).toEqual(recount.cells());
}

const anyStep = fc.noBias(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), ...Array(5).fill('revisit')),
    after_s: fc.constantFrom(
      0,
      0,
      1,
      HOUR_S,
      12 * HOUR_S,
      24 * HOUR_S - 1,
      24 * HOUR_S,
      240 * HOUR_S,
    ),
    waited_s: fc.constantFrom(0, 0, 0, 1, HOUR_S, 24 * HOUR_S, 500 * HOUR_S),
    status: fc.constantFrom('has_trash', 'cleared', 'unchanged'),
    note: fc.constantFrom('', 'Two bags', 'Worse today'),
    photo: fc.nat(7).map(n => n === 0),
    who: fc.nat(5),
    which: fc.nat(99),
  }),
);

it('agrees with a plain recount after any mix of posts, late posts, edits, deletions and hiding', async () => {
  const agrees = fc.asyncProperty(
    fc.array(anyStep, { minLength: 60, maxLength: 60 }),
    async steps => {
      const world = await newWorld();
      for (const [index, step] of steps.entries()) {
        server.clock.advance(step.after_s * 1000);
        const update = pick(world.recount.updates, step.which);
        await ACTIONS[update ? step.action : 'place'](world, step, update);
        if (index % 10 === 9) await expectAgreement(world);
      }
    },
  );
  await fc.assert(agrees, { seed: 20260629, numRuns: 6, endOnFailure: true });
}, 180_000);

it('keeps the shared counters right, with no deadlock, when many spots change at once', async () => {
  const world = await newWorld();
  world.authors = await server.crowd(12);
  const steps = fc.sample(anyStep, { seed: 3, numRuns: 12 * 12 });
  await times(12, who => ACTIONS.place(world, { ...steps[who], who }));

  // Each person works on a spot of their own, so every order of arrival gives the same result.
  await times(12, async who => {
    for (const step of steps.slice(who * 12, who * 12 + 12)) {
      const own = world.recount.updates.filter(({ author }) => author === world.authors[who]);
      const action = step.action === 'restore' ? 'revisit' : step.action;
      await ACTIONS[own.length ? action : 'place'](world, { ...step, who }, pick(own, step.which));
    }
  });

  await expectAgreement(world);
}, 180_000);
