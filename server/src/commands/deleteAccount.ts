import { emailSchema, phoneSchema } from '@tidyround/core';
import { eraseAccount } from '../db/accountDeletion';
import { findAccount } from '../db/accounts';
import { SetupProblem } from '../errors';
import { deleteAccount } from '../services/accountDeletion';
import { runCommand } from './command';
import { openContext } from './openContext';

// For people who ask by mail because they no longer have the app.
runCommand(async () => {
  const address = emailSchema.or(phoneSchema).safeParse(process.argv.slice(2).join(' ')).data;
  if (!address) {
    throw new SetupProblem('Usage: npm run delete-account -- EMAIL_OR_PHONE');
  }
  const context = await openContext();
  const account = await findAccount(context.db, address);
  if (!account) {
    throw new SetupProblem(`No account belongs to ${address}.`);
  }
  if (account.has_profile) {
    await deleteAccount(context, account.id);
  } else {
    await eraseAccount(context.db, account.id);
  }
  console.log(`The account of ${address} is deleted.`);
  await context.db.end();
});
