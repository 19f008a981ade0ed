import { desc, eq, sql } from 'drizzle-orm';

import type { Organisation, Person, Session, User } from '../../domain/account';
import { noteFacts, readFacts } from './facts';
import { users } from './schema';
import { NOT_OLDER, upsertRows } from './sql';
import type { Turn } from './store';

export type Colleague = typeof users.$inferSelect;

export const listPeople = ({ db }: Turn) =>
  db
    .select()
    .from(users)
    .orderBy(desc(users.active), sql`${users.displayName} collate nocase`);

export async function findMe({ db, userId }: Turn) {
  const [me] = await db.select().from(users).where(eq(users.id, userId));
  if (!me) throw new Error('This database does not belong to the signed-in user.');
  return me;
}

export const receiveUsers = (turn: Turn, incoming: User[] | Person[]) =>
  upsertRows(turn, users, incoming, NOT_OLDER);

export async function receiveOrganisation(turn: Turn, organisation: Organisation) {
  const held = (await readFacts(turn)).organisation;
  if (organisation.version >= (held?.version ?? 0)) await noteFacts(turn, { organisation });
}

/** Starts an empty database off with what sign-in told. From then on the change feed keeps it current. */
export async function seedAccount(turn: Turn, { user, organisation, epoch }: Session) {
  if ((await readFacts(turn)).organisation) return;
  await receiveUsers(turn, [user]);
  await noteFacts(turn, { organisation, epoch });
}
