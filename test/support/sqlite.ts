import initSqlJs from 'sql.js';

import type { SqlConnection } from '../../src/device/databases';

const sqlModule = initSqlJs();

/** Opens an in-memory SQLite database, optionally from the bytes of a database file. */
export async function openSqlite(
  fileBytes?: Uint8Array,
): Promise<SqlConnection & { exportFile: () => Uint8Array }> {
  const database = new (await sqlModule).Database(fileBytes);
  return {
    rows: async (sql, params) => database.exec(sql, params)[0]?.values ?? [],
    script: async (sql) => void database.exec(sql),
    close: async () => database.close(),
    exportFile: () => database.export(),
  };
}
