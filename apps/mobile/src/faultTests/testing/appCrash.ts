import type { SqlConnection } from '../../services/types';
import type { TestPhone } from '../../sync/testing/testPhone';

/**
 * Stops the app as a kill would: the SQLite connection closes with its transaction open, and no
 * later statement runs, not even a rollback.
 */
export class AppCrash {
  hasCrashed = false;
  private remainingStatementCount = Infinity;

  private constructor(private readonly phone: TestPhone) {}

  static async install(phone: TestPhone): Promise<AppCrash> {
    const crash = new AppCrash(phone);
    const { services } = phone.device;
    const driver = services.sqlDriver;
    services.sqlDriver = {
      ...driver,
      openDatabase: async (fileName) => crash.wrapConnection(await driver.openDatabase(fileName)),
    };
    await phone.restart();
    return crash;
  }

  crashAfter(statementCount: number): void {
    this.remainingStatementCount = statementCount;
  }

  /** Starts the app again from what is on disk. */
  async restartApp(): Promise<void> {
    this.remainingStatementCount = Infinity;
    await this.phone.restart();
    this.hasCrashed = false;
  }

  private wrapConnection(connection: SqlConnection): SqlConnection {
    let isClosed = false;
    const close = async (): Promise<void> => {
      if (!isClosed) {
        isClosed = true;
        await connection.close();
      }
    };
    const runStatement = async <Result>(run: () => Promise<Result>): Promise<Result> => {
      if (this.remainingStatementCount-- <= 0) {
        this.hasCrashed = true;
        await close();
      }
      if (isClosed) {
        throw new Error('The app was killed.');
      }
      return run();
    };
    return {
      execute: (sql) => runStatement(() => connection.execute(sql)),
      query: (sql, parameters) => runStatement(() => connection.query(sql, parameters)),
      close,
    };
  }
}
