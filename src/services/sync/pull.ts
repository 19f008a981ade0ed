import { chunk, noop } from 'es-toolkit';

import type { Role } from '../../../domain/account';
import { RECORD_LISTS, type Records } from '../../db/feed';
import type { Link } from './link';

/** Small enough that a save never waits long for the database during a large pull. */
const RECORDS_AT_ONCE = 250;

async function store({ repo }: Link, records: Records) {
  for (const list of RECORD_LISTS) {
    for (const some of chunk<unknown>(records[list] ?? [], RECORDS_AT_ONCE))
      await repo.feed.receive({ [list]: some });
  }
}

async function takeAlerts(link: Link, role: Role) {
  await store(link, { alerts: await link.api.alerts.list() });
  await link.repo.feed.noteAlertsComplete(role);
  return role;
}

/** What a new phone needs in order to work, ahead of its history. */
async function takeEssentials(link: Link) {
  const { role } = await link.repo.people.me();
  const tasks = [takeAlerts(link, role), link.api.assets.list().then((assets) => store(link, { assets }))];
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
  return role;
}

/** Reads the change feed to its end. The next page downloads while this one is being stored. */
export async function pullChanges(link: Link, afterPage: () => Promise<void>) {
  const { api, repo } = link;
  const fetchAhead = (cursor: string | null) => {
    const page = api.changes.after(cursor);
    page.catch(noop);
    return page;
  };

  const facts = await repo.feed.facts();
  let next: ReturnType<typeof fetchAhead> | null = fetchAhead(facts.cursor);
  let role = facts.alertsRole ?? (await takeEssentials(link));
  while (next) {
    const page: Awaited<ReturnType<typeof fetchAhead>> = await next;
    next = page.more ? fetchAhead(page.cursor) : null;
    await store(link, page);
    if (page.role !== role) role = await takeAlerts(link, page.role);
    await repo.feed.finishPage(page);
    await afterPage();
  }
}
