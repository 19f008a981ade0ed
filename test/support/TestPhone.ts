import { create as createAxios, type AxiosInstance } from 'axios';
import { noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import type { Session } from '../../domain/account';
import type { AlertAction } from '../../domain/alert';
import type { AssetInput } from '../../domain/asset';
import { contentOf, type EntryContent } from '../../domain/entry';
import type { Refusal } from '../../domain/refusal';
import { createApi } from '../../src/api';
import { fileNameOf, type AttachedFile } from '../../src/db/attachments/files';
import type { EntrySave } from '../../src/db/entries/changes';
import { openRepository, type Repository } from '../../src/db/repository';
import type { SqlConnection } from '../../src/device/databases';
import { createSyncWorker, type SyncWorker } from '../../src/services/sync/worker';
import { createMemoryFileStore } from './memoryFileStore';
import { buildAsset, buildEntry } from './records';
import { buildJpegBytes } from './sampleFiles';
import { openSqlite } from './sqlite';

const suspendForever = () => new Promise<never>(noop);

/** The shipped repository and sync worker on real SQLite, with a manual clock. It syncs only when a test calls it. */
export class TestPhone {
  repo!: Repository;
  worker!: SyncWorker;
  readonly files = createMemoryFileStore();
  isOnline = true;
  now = Date.now();
  /** The delay of the worker's most recent timer. */
  scheduledDelayMs: number | null = null;
  signOutRefusal: Refusal | null = null;
  /** Called before each SQL statement of the running process. */
  onStatement = noop;
  private process = { isAlive: false };

  constructor(
    readonly session: Session,
    readonly http: AxiosInstance,
    readonly sqlite: SqlConnection,
  ) {}

  static async start(serverUrl: string, session: Session, sqlite?: SqlConnection) {
    const phone = new TestPhone(
      session,
      createAxios({ baseURL: serverUrl, proxy: false, maxRedirects: 0 }),
      sqlite ?? (await openSqlite()),
    );
    await phone.restart();
    return phone;
  }

  get isAlive() {
    return this.process.isAlive;
  }

  /** Simulates process death: the old code executes no further SQL statement and sends no further request. */
  kill() {
    if (this.process.isAlive) void this.worker.stop();
    this.process.isAlive = false;
  }

  async restart() {
    this.kill();
    await this.sqlite.script('rollback').catch(noop);
    const process = { isAlive: true };
    Object.assign(this, { process, onStatement: noop, signOutRefusal: null });

    const runStatement = <Result>(statement: () => Promise<Result>) => {
      if (process.isAlive) this.onStatement();
      return process.isAlive ? statement() : suspendForever();
    };
    const connection: SqlConnection = {
      rows: (sql, params) => runStatement(() => this.sqlite.rows(sql, params)),
      script: (sql) => runStatement(() => this.sqlite.script(sql)),
      close: this.sqlite.close,
    };
    const recordTimer = (delayMs: number) => {
      this.scheduledDelayMs = delayMs;
      return noop;
    };

    this.repo = await openRepository(connection, this.session, () => this.now);
    this.worker = createSyncWorker({
      repo: this.repo,
      files: this.files,
      connect: (caller) => createApi(this.http, { ...caller, token: this.session.token }),
      clock: { now: () => this.now, after: recordTimer },
      isOnline: () => this.isOnline,
      onUpload: noop,
      onSignedOut: (refusal) => (this.signOutRefusal = refusal),
    });
  }

  sync() {
    return this.worker.sync();
  }

  async getEntry(id: string) {
    const detail = await this.repo.entries.find(id);
    if (!detail) throw new Error(`Entry not found on the phone: id=${id}`);
    return detail;
  }

  async createPhoto(kind: AttachedFile['kind'] = 'receipt', bytes = buildJpegBytes()) {
    const takenAt = new Date(this.now).toISOString();
    const file: AttachedFile = {
      id: randomUUID(),
      kind,
      mime: 'image/jpeg',
      name: null,
      bytes: bytes.length,
      lat: null,
      lng: null,
      takenAt,
      watermarked: true,
    };
    await this.files.write(fileNameOf(file), bytes);
    return file;
  }

  async saveEntry(assetId: string, overrides?: Partial<EntryContent>, added: AttachedFile[] = []) {
    const id = randomUUID();
    await this.repo.entries.save({
      id,
      content: buildEntry(assetId, overrides),
      seen: null,
      added,
      removedIds: [],
    });
    return id;
  }

  /** Opens the edit form and saves it. Pass `seen` for a form that was opened earlier. */
  async editEntry(id: string, changes: Partial<EntryContent>, formState: Partial<EntrySave> = {}) {
    const seen = formState.seen ?? contentOf((await this.getEntry(id)).entry);
    await this.repo.entries.save({
      id,
      content: { ...seen, ...changes },
      added: [],
      removedIds: [],
      ...formState,
      seen,
    });
  }

  async deleteEntry(id: string) {
    await this.repo.entries.delete(id, (await this.getEntry(id)).entry);
  }

  async addAsset(overrides: Partial<AssetInput>) {
    const id = randomUUID();
    await this.repo.assets.add(id, buildAsset(overrides));
    return id;
  }

  async queueAlertAction(alertId: string, action: AlertAction, added: AttachedFile[] = []) {
    const actionId = randomUUID();
    const seenVersion = (await this.repo.alerts.find(alertId))?.alert.version ?? 0;
    await this.repo.alerts.act({ alertId, actionId, action, seenVersion, added });
    return actionId;
  }
}
