// The rules once more, as plainly as they can be put, and with nothing from core or the server.
// It keeps a list of what was done, and works every answer out from that list.

const DAY = 86_400_000;
const iso = (time: number) => new Date(time).toISOString();
const monthOf = (time: number) => iso(time).slice(0, 7);
const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

export class Recount {
  /** In the order of arrival. Each has its `spot`. */
  updates = [];

  get spots() {
    return [...new Set(this.updates.map(update => update.spot))];
  }

  get counted() {
    return this.updates.filter(update => !update.hidden && !update.spot.hidden);
  }

  get publicSpots() {
    return [...new Set(this.counted.map(update => update.spot))];
  }

  add(report, now: number) {
    const { spot, author, kind } = report;
    const observed = Math.max(now - report.waited_s * 1000, spot.foundAt ?? -Infinity);
    spot.foundAt ??= observed;

    const scored = this.updates.filter(other => other.author === author && other.points > 0);
    const today = scored.filter(other => iso(other.received).startsWith(iso(now).slice(0, 10)));
    const resting = scored.some(
      other => other.spot === spot && other.kind === 'revisit' && now - other.received < DAY,
    );
    const worth = (kind === 'initial' ? 10 : 5) + (report.photo_key ? 2 : 0);
    const points = today.length >= 20 || resting ? 0 : worth;
    this.updates.push({ ...report, observed, received: now, points, hidden: false });
    return { points_awarded: points, observed_at: iso(observed) };
  }

  remove(update) {
    this.updates = this.updates.filter(other => other !== update);
  }

  /** What a stranger is shown of a spot. */
  page(spot) {
    const history = this.counted
      .filter(update => update.spot === spot)
      .sort((a, b) => a.observed - b.observed);
    const clearUps = [];
    const entries = [];
    let [status, cleared_at, litteredSince] = ['has_trash', null, null];
    for (const { id, text, status_reported, observed } of history) {
      const turns = status_reported !== 'unchanged' && status_reported !== status;
      entries.unshift({ id, text, turn: turns ? { to: status_reported } : null });
      if (status_reported === 'has_trash') {
        [status, cleared_at] = ['has_trash', null];
        litteredSince ??= observed;
      } else if (turns) {
        if (litteredSince !== null) clearUps.push((observed - litteredSince) / DAY);
        [status, cleared_at, litteredSince] = ['cleared', iso(observed), null];
      }
    }
    const detail = {
      spot: {
        status,
        cleared_at,
        last_update_at: history.length ? iso(history.at(-1).observed) : null,
        update_count: history.length,
        description: history.find(update => update.text)?.text ?? null,
        photo_key: history.findLast(update => update.photo_key)?.photo_key ?? null,
      },
      summary: {
        visitor_count: new Set(history.map(update => update.author)).size,
        clear_count: clearUps.length,
      },
      updates: entries.slice(0, 50),
    };
    return { detail, clearUps };
  }

  statusOf(spot) {
    return this.page(spot).detail.spot.status;
  }

  points(author, now: number) {
    const own = this.counted.filter(update => update.author === author);
    const thisMonth = own.filter(update => monthOf(update.received) === monthOf(now));
    return {
      points_total: sum(own.map(update => update.points)),
      points_month: sum(thisMonth.map(update => update.points)),
    };
  }

  stats(region: string, months: string[]) {
    const spots = this.publicSpots.filter(spot => spot.region === region);
    const open = spots.filter(spot => this.statusOf(spot) === 'has_trash');
    const clearUps = spots.flatMap(spot => this.page(spot).clearUps);
    const received = this.counted
      .filter(update => update.spot.region === region)
      .map(update => monthOf(update.received));
    const reportsIn = (month: string) => received.filter(other => other === month).length;
    return {
      total_spots: spots.length,
      open_spots: open.length,
      cleared_spots: spots.length - open.length,
      updates_this_month: reportsIn(months.at(-1)),
      months: months.map(month => ({ month, reports: reportsIn(month) })),
      average_days_to_clear: clearUps.length
        ? expect.closeTo(sum(clearUps) / clearUps.length, 6)
        : null,
    };
  }

  /** By `level y x`: a cell's spots, open spots, summed position, and its spot if it has just one. */
  cells() {
    const cells = {};
    for (const spot of this.publicSpots) {
      for (let level = 0; level < 10; level++) {
        const [y, x] = [spot.lat + 90, spot.lng + 180].map(at =>
          Math.floor(at / (30 / 3 ** level)),
        );
        const key = `${level} ${y} ${x}`;
        const [count, open, lat, lng] = cells[key] ?? [0, 0, 0, 0];
        cells[key] = [
          count + 1,
          open + (this.statusOf(spot) === 'has_trash' ? 1 : 0),
          lat + Math.round(spot.lat * 1e6),
          lng + Math.round(spot.lng * 1e6),
          count === 0 ? spot.id : null,
        ];
      }
    }
    return cells;
  }
}
