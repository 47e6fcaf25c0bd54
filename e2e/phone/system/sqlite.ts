import Database from 'better-sqlite3';

type Row = unknown[];

/** The native half of expo-sqlite on better-sqlite3. The library's own JavaScript runs above it. */
export class NativeDatabase {
  readonly sqlite = new Database(':memory:');

  async initAsync() {}

  async execAsync(source: string) {
    this.sqlite.exec(source);
  }

  async prepareAsync(statement: NativeStatement, source: string) {
    statement.prepared = this.sqlite.prepare(source);
  }
}

export class NativeStatement {
  prepared!: Database.Statement;
  private laterRows: Row[] = [];

  async runAsync(_database: NativeDatabase, paramsByPlace: Record<number, unknown>) {
    const params = Object.values(paramsByPlace);
    if (!this.prepared.reader) return { ...this.prepared.run(params), firstRowValues: [] };
    const [firstRowValues = [], ...laterRows] = this.prepared.raw().all(params) as Row[];
    this.laterRows = laterRows;
    return { firstRowValues };
  }

  async getAllAsync() {
    return this.laterRows;
  }

  async getColumnNamesAsync() {
    return this.prepared.columns().map(({ name }) => name);
  }

  async stepAsync() {
    return this.laterRows.shift() ?? null;
  }

  async resetAsync() {}

  async finalizeAsync() {}
}

export const defaultDatabaseDirectory = '/databases';
export async function ensureDatabasePathExistsAsync() {}
