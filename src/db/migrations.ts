import type { SqlConnection } from '../device/databases';

/** Part of the first step: adds (`sign` 1) or subtracts (`sign` -1) a trigger's row in entry_totals. */
const buildTotalsUpdate = (row: 'old' | 'new', sign: 1 | -1) => `
    insert into entry_totals
    select ${row}.user_id, ${sign}, ${sign} * round(${row}.litres * 10) where not ${row}.deleted
    on conflict (user_id) do update
    set entry_count = entry_count + excluded.entry_count, decilitres = decilitres + excluded.decilitres;`;

/** A released step never changes: a new format is a new step at the end. */
const STEPS = [
  `
  create table facts (id text primary key, value text);

  create table users (
    id text primary key, display_name text not null, role text not null, active integer not null,
    version integer not null, contact text, last_sync_at text);

  create table assets (
    id text primary key, code text not null, name text not null, meter_unit text not null,
    has_fuel_sensor integer not null, has_gps integer not null, archived integer not null,
    tank_litres real, tracker_id text, last_reading real, last_reading_at text, version integer not null,
    compact_code text not null, loose_code text not null, compact_name text not null);
  create index assets_by_code on assets (code);
  create index assets_by_compact_code on assets (compact_code);
  create index assets_by_loose_code on assets (loose_code);
  create index assets_unsent on assets (version) where version = 0;
  create table asset_aliases (id text primary key, asset_id text not null);

  create table entries (
    id text primary key, asset_id text not null, user_id text not null, occurred_at text not null,
    litres real not null, is_full_tank integer not null, is_bowser integer not null, meter_reading real,
    meter_unit text not null, meter_not_working integer not null, lat real, lng real, notes text not null,
    deleted integer not null, version integer not null, edits text not null, logged_at text not null,
    received_at text not null, updated_at text not null, placed_at text not null,
    dirty integer not null, shadow text, synced_at text);
  create index entries_by_time on entries (occurred_at, meter_reading, deleted, litres);
  create index entries_by_user on entries (user_id, occurred_at, meter_reading, deleted, litres);
  create index entries_by_asset on entries (asset_id, placed_at, meter_reading);
  create index entries_by_sync on entries (synced_at) where synced_at is not null;
  create table restored_entries (id text primary key, entry text not null);

  create table entry_totals (
    user_id text primary key, entry_count integer not null, decilitres integer not null) without rowid;
  create trigger total_inserted_entry after insert on entries begin
    ${buildTotalsUpdate('new', 1)}
  end;
  create trigger total_updated_entry after update of user_id, litres, deleted on entries begin
    ${buildTotalsUpdate('old', -1)}
    ${buildTotalsUpdate('new', 1)}
  end;
  create trigger total_deleted_entry after delete on entries begin
    ${buildTotalsUpdate('old', -1)}
  end;

  create table alerts (
    id text primary key, version integer not null, type text not null, status text not null,
    resolved integer not null, asset_id text, created_at text not null, mine text,
    withdrawn integer not null, shown text not null, server text);
  create index alerts_in_order on alerts (resolved, created_at desc);
  create index alerts_of_mine on alerts (resolved, mine, created_at desc) where mine is not null;
  create index alerts_by_asset on alerts (asset_id, resolved, created_at desc);

  create table attachments (
    id text primary key, user_id text not null, parent_type text not null, parent_id text not null,
    kind text not null, mime text not null, name text, bytes integer not null, lat real, lng real,
    taken_at text not null, watermarked integer not null, uploaded integer not null,
    removed integer not null, add_job_id integer, remove_job_id integer,
    is_reupload integer not null default 0);
  create index attachments_by_parent on attachments (parent_id);
  create index attachments_to_add on attachments (add_job_id) where add_job_id is not null;
  create index attachments_to_remove on attachments (remove_job_id) where remove_job_id is not null;
  create table files (
    id text primary key, attachment_id text not null, bytes integer not null, used_at text not null);

  create table telemetry (id text primary key, latest text not null);

  create table jobs (
    id integer primary key autoincrement, subject text not null, subject_id text not null,
    work text not null, base_version integer not null, asset_id text, sent integer not null,
    state text not null, attempts integer not null, next_try_at real not null,
    failure text, last_error text, failed_file_id text);
  create index jobs_by_subject on jobs (subject_id);

  create table sync_log (
    id integer primary key, subject_id text not null, event text not null, detail text, at text not null);
  create index sync_log_by_subject on sync_log (subject_id);
  `,
];

/** Call inside a transaction, so that a step is applied whole or not at all. */
export async function migrate(connection: SqlConnection) {
  const applied = Number((await connection.rows('pragma user_version', []))[0]?.[0]);
  if (applied > STEPS.length)
    throw new Error('This data was saved by a newer Brimlog. Update the app to open it.');
  for (const step of STEPS.slice(applied)) await connection.script(step);
  if (applied < STEPS.length) await connection.script(`pragma user_version = ${STEPS.length}`);
}
