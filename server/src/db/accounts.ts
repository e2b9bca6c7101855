import { onlyRow, type Queryable } from './pool';

/** The id of the address's account, which is made on first sight. */
export async function openAccount(db: Queryable, address: string, now: Date): Promise<string> {
  const result = await db.query<{ id: string }>(
    `INSERT INTO accounts (address, created_at) VALUES ($1, $2)
     ON CONFLICT (address) DO UPDATE SET address = excluded.address
     RETURNING id`,
    [address, now],
  );
  return onlyRow(result).id;
}

export async function findAccount(db: Queryable, address: string) {
  const { rows } = await db.query<{ id: string; has_profile: boolean }>(
    `SELECT id, username IS NOT NULL AS has_profile
     FROM accounts LEFT JOIN profiles USING (id) WHERE address = $1`,
    [address],
  );
  return rows[0];
}

/** Forgets the addresses of people who never chose a username and are signed in nowhere. */
export async function deleteAbandonedAccounts(db: Queryable, madeBefore: Date) {
  await db.query(
    `DELETE FROM accounts a
     WHERE created_at < $1
       AND NOT EXISTS (SELECT FROM profiles WHERE id = a.id)
       AND NOT EXISTS (SELECT FROM sign_ins WHERE account_id = a.id)`,
    [madeBefore],
  );
}
