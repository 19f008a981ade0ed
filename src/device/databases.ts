import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

export interface SqlConnection {
  /** Runs one statement, and gives each row as its values in column order. */
  rows(sql: string, params: SQLiteBindValue[]): Promise<unknown[][]>;
  script(sql: string): Promise<void>;
  close(): Promise<void>;
}

interface Databases {
  open(name: string): Promise<SqlConnection>;
  erase(name: string): Promise<void>;
}

export const databases: Databases = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      async rows(sql, params) {
        const statement = await database.prepareAsync(sql);
        try {
          return await (await statement.executeForRawResultAsync(params)).getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      script: (sql) => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },
  erase: deleteDatabaseAsync,
};
