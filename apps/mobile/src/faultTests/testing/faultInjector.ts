import { setTimeout as delay } from 'node:timers/promises';

import type { ApiServer } from '../../../../../dev/harness/apiServer';
import { dropResponse, type Interceptor, type ProxyResponse } from '../../sync/testing/faultProxy';
import type { TestPhone } from '../../sync/testing/testPhone';
import { createRandom, IS_FULL_RUN } from './faultRun';
import { ServerDatabase } from './serverDatabase';

/** Spreads a kill from a transaction's first write to just after its commit. */
const MAX_KILL_DELAY_MS = 20;

export type HttpFault = keyof FaultInjector['interceptors'];

export const HTTP_FAULT_COUNTS: Record<HttpFault, number> = {
  dropRequest: IS_FULL_RUN ? 48 : 2,
  dropResponse: IS_FULL_RUN ? 48 : 2,
  truncateResponse: IS_FULL_RUN ? 48 : 2,
  replaceWithGatewayError: IS_FULL_RUN ? 48 : 2,
  repeatAtOnce: IS_FULL_RUN ? 48 : 2,
  repeatLater: IS_FULL_RUN ? 48 : 2,
  killDatabaseConnections: IS_FULL_RUN ? 48 : 2,
  killServer: IS_FULL_RUN ? 6 : 1,
};

/** Injects faults into requests, and counts those that took place. */
export class FaultInjector {
  faultCount = 0;
  readonly random = createRandom();
  private readonly delayedRequests: (() => Promise<ProxyResponse>)[] = [];
  private serverRestart: Promise<void> | undefined;

  readonly interceptors = {
    dropRequest: () => Promise.resolve(null),
    dropResponse,
    truncateResponse: async (_, forward) => {
      const { body = Buffer.alloc(0), headers, status } = await forward();
      // The connection closes before Content-Length is reached.
      const partialBody = body.subarray(0, body.length / 2);
      return { status, headers: { ...headers, connection: 'close' }, body: partialBody };
    },
    replaceWithGatewayError: async (_, forward) => {
      await forward();
      return { status: 504, body: Buffer.from('<html>Gateway Time-out</html>') };
    },
    repeatAtOnce: async (_, forward) => (await Promise.all([forward(), forward()]))[1],
    repeatLater: (_, forward) => {
      this.delayedRequests.push(forward);
      return forward();
    },
    killDatabaseConnections: (_, forward) => this.killDatabaseConnectionsDuring(forward()),
    killServer: (_, forward) => this.killServerDuring(forward()),
  } satisfies Record<string, Interceptor>;

  private constructor(
    private readonly server: ApiServer,
    readonly database: ServerDatabase,
  ) {}

  static async create(server: ApiServer): Promise<FaultInjector> {
    return new FaultInjector(server, await ServerDatabase.connect(server));
  }

  /** Applies `fault` to the phone's next request whose path starts with `pathPrefix`. */
  injectOnce(phone: TestPhone, pathPrefix: string, fault: HttpFault | Interceptor): void {
    const interceptor: Interceptor = typeof fault === 'string' ? this.interceptors[fault] : fault;
    phone.proxy.interceptOnce(pathPrefix, (request, forward) => {
      this.faultCount += 1;
      return interceptor(request, forward);
    });
  }

  async killDatabaseConnectionsDuring<Result>(request: Promise<Result>): Promise<Result> {
    await this.waitForKillTime(request);
    await this.database.terminateConnections();
    return request;
  }

  async killServerDuring<Result>(request: Promise<Result>): Promise<Result> {
    await this.waitForKillTime(request);
    this.serverRestart = this.server.kill().then(() => this.server.restart());
    return request;
  }

  /** Waits until a killed server is back, and delivers the older copies of `repeatLater`. */
  async recover({ retainedRequestCount = 3 } = {}): Promise<void> {
    await this.serverRestart;
    while (this.delayedRequests.length > retainedRequestCount) {
      await this.delayedRequests.shift()?.();
    }
  }

  private async waitForKillTime(request: Promise<unknown>): Promise<void> {
    const delayMs = this.random(MAX_KILL_DELAY_MS);
    await this.database.waitForWrite(request);
    await delay(delayMs);
  }
}

/** Gives each test an injector, and closes its database connection afterwards. */
export function setUpInjector(getServer: () => ApiServer): () => FaultInjector {
  let injector: FaultInjector;
  beforeEach(async () => {
    injector = await FaultInjector.create(getServer());
  });
  afterEach(() => injector.database.close());
  return () => injector;
}
