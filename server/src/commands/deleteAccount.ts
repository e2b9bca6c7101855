import { emailSchema, phoneSchema } from '@tidyround/core';
import { SetupProblem } from '../errors';
import { deleteAccountAt } from '../services/accountDeletion';
import { runCommand } from './command';
import { openContext } from './openContext';

// For people who ask by mail because they no longer have the app.
runCommand(async () => {
  const address = emailSchema.or(phoneSchema).safeParse(process.argv.slice(2).join(' ')).data;
  if (!address) {
    throw new SetupProblem('Usage: npm run delete-account -- EMAIL_OR_PHONE');
  }
  const context = await openContext();
  if (!(await deleteAccountAt(context, address))) {
    throw new SetupProblem(`No account belongs to ${address}.`);
  }
  console.log(`The account of ${address} is deleted.`);
  await context.db.end();
});
