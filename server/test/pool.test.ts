import { createPool } from '../src/db/pool';
import { bodyOf, useServer } from './support';

const server = useServer();

test("times stay in UTC when the database's address brings options of its own", async () => {
  const url = new URL(server.environment.DATABASE_URL);
  url.searchParams.set('options', '-c timezone=Asia/Kolkata -c datestyle=German');
  const db = createPool(url.href);
  server.restart({ db });
  try {
    const ann = await server.signUp('ann');
    const { spot } = bodyOf(await ann.place(), 201);
    expect((await ann.get(`/spots/${spot.id}`)).spot.created_at).toBe(spot.created_at);
    expect((await ann.get('/me/scoring')).scored).toMatchObject([{ created_at: spot.created_at }]);
  } finally {
    await db.end();
  }
});
