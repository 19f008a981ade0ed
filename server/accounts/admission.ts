import { eq } from 'drizzle-orm';
import { v5 as uuidFrom } from 'uuid';

import { profileSchema, type Founding, type SignIn } from '../../domain/account';
import { invalid, parseOrRefuse } from '../../domain/refusal';
import type { Queries } from '../db/connect';
import { inOrganisation, only } from '../db/queries';
import { organisations, users } from '../db/schema';
import { newInviteCode } from './secrets';

const alreadyMember = () =>
  invalid(
    'You already belong to another organisation. Sign in to that one instead.',
    undefined,
    'already_member',
  );

const memberWith = async (tx: Queries, contact: string) =>
  (await tx.select().from(users).where(eq(users.contact, contact)))[0];

// The id follows from the contact, so someone who has to join again after a restore from backup
// is the same user to their phone, which still holds their entries.
const addMember = (db: Queries, member: Omit<typeof users.$inferInsert, 'id'>) =>
  inOrganisation(db, member.orgId, (tx) =>
    tx
      .insert(users)
      .values({ ...member, id: uuidFrom(member.contact, member.orgId) })
      .returning()
      .then(only),
  );

export async function admitFounder(
  tx: Queries,
  contact: string,
  founding: Omit<Founding, 'contact' | 'code'>,
) {
  if (await memberWith(tx, contact)) throw alreadyMember();
  const { name, timeZone, displayName } = founding;
  const { id } = only(
    await tx.insert(organisations).values({ name, timeZone, inviteCode: newInviteCode() }).returning(),
  );
  return addMember(tx, { orgId: id, contact, displayName, role: 'supervisor' });
}

export async function admitMember(tx: Queries, contact: string, joining: Omit<SignIn, 'contact' | 'code'>) {
  const member = await memberWith(tx, contact);
  if (!joining.inviteCode) {
    if (member) return member;
    throw invalid(
      'You are new here. Enter an invite code, or create an organisation.',
      undefined,
      'no_account',
    );
  }

  const [organisation] = await tx
    .select()
    .from(organisations)
    .where(eq(organisations.inviteCode, joining.inviteCode));
  if (!organisation)
    throw invalid('That invite code is not valid. Ask your supervisor.', 'inviteCode', 'wrong_invite');
  if (member && member.orgId !== organisation.id) throw alreadyMember();
  return (
    member ??
    addMember(tx, {
      ...parseOrRefuse(profileSchema, joining),
      orgId: organisation.id,
      contact,
      role: 'operator',
    })
  );
}
