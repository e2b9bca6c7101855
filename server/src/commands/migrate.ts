import { migrate } from '../migrations';
import { readDatabaseUrl } from '../settings';
import { openDatabase, runCommand } from './command';

runCommand(async () => {
  const db = await openDatabase(readDatabaseUrl(process.env));
  for (const name of await migrate(db)) {
    console.log(`Applied ${name}`);
  }
  console.log('The database is up to date.');
  await db.end();
});
