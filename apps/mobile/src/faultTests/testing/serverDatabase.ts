import type { Client } from 'pg';

import type { ApiServer } from '../../../../../dev/harness/apiServer';
import { connectToPostgres } from '../../../../../dev/harness/prerequisites';

const LISTENER_NAME = 'yaylov-listener';
/** The test server's connections, and no other on the PostgreSQL server. */
const SERVER_CONNECTIONS = `pg_stat_activity
  WHERE datname = current_database() AND pid <> pg_backend_pid()
    AND backend_type = 'client backend'`;

/** The test's own connection to the test server's database. */
export class ServerDatabase {
  private constructor(private readonly client: Client) {}

  static async connect(server: ApiServer): Promise<ServerDatabase> {
    return new ServerDatabase(await connectToPostgres(server.data.databaseName));
  }

  async listRows<Row>(sql: string, ...parameters: unknown[]): Promise<Row[]> {
    return (await this.client.query(sql, parameters)).rows as Row[];
  }

  /** Resolves once the server has an uncommitted write or row lock, or `request` has settled. */
  async waitForWrite(request: Promise<unknown>): Promise<void> {
    const state = { isSettled: false };
    void Promise.allSettled([request]).then(() => (state.isSettled = true));
    let writers: unknown[] = [];
    while (!state.isSettled && writers.length === 0) {
      writers = await this.listRows(
        `SELECT FROM ${SERVER_CONNECTIONS} AND backend_xid IS NOT NULL`,
      );
    }
  }

  async terminateConnections(): Promise<void> {
    await this.listRows(`SELECT pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS}`);
  }

  /** Resolves to the number of LISTEN connections that it ended. */
  async terminateListeners(): Promise<number> {
    const rows = await this.listRows(
      `SELECT pg_terminate_backend(pid, 5000) FROM ${SERVER_CONNECTIONS} AND application_name = $1`,
      LISTENER_NAME,
    );
    return rows.length;
  }

  close(): Promise<void> {
    return this.client.end();
  }
}
