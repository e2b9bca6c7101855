import { SetupProblem } from '../errors';
import { setRole } from '../services/profiles';
import { readDatabaseUrl } from '../settings';
import { openMigratedDatabase, runCommand } from './command';

runCommand(async () => {
  const [action, username, ...rest] = process.argv.slice(2);
  if ((action !== 'grant' && action !== 'revoke') || !username || rest.length > 0) {
    throw new SetupProblem('Usage: npm run moderator -- grant|revoke USERNAME');
  }
  const db = await openMigratedDatabase(readDatabaseUrl(process.env));
  const role = action === 'grant' ? 'moderator' : 'user';
  console.log(`${await setRole(db, username, role)} is now a ${role}.`);
  await db.end();
});
