import { SetupProblem } from '../errors';
import { migrate } from '../migrations';
import { readDatabaseUrl } from '../settings';
import { openDatabase, runCommand } from './command';

function nameTheCure(error: Error): never {
  const cure =
    'Install PostGIS, then run `CREATE EXTENSION postgis` in the database as a superuser.';
  throw error.message.includes('postgis') ? new SetupProblem(`${error.message}\n${cure}`) : error;
}

runCommand(async () => {
  const db = await openDatabase(readDatabaseUrl(process.env));
  for (const name of await migrate(db).catch(nameTheCure)) {
    console.log(`Applied ${name}`);
  }
  console.log('The database is up to date.');
  await db.end();
});
