import type { SignInMail } from '../accounts/mailer';
import { openSession } from '../accounts/sessions';
import { users, type UserRow } from '../accounts/tables';
import type { CatalogTitle } from '../catalog/catalog-title';
import { storeTitles } from '../catalog/store-titles';
import type { Clock } from '../clock';
import { readConfig } from '../config';
import { LocalPushSender } from '../push/push-sender';
import { createServer, type Server, type ServerOptions } from '../server';
import { ApiClient } from './api-client';
import { createScratchDatabase, type ScratchDatabase } from './scratch-database';
import { FallibleCatalog, FIXED_TITLES } from './titles';

/** Follows real time until it is set, and then stands still. */
export class TestClock implements Clock {
  private setTime?: number;

  now(): Date {
    return new Date(this.setTime ?? Date.now());
  }

  set(time: Date | string): void {
    this.setTime = new Date(time).getTime();
  }

  advance(milliseconds: number): void {
    this.setTime = this.now().getTime() + milliseconds;
  }
}

export interface TestServerOptions extends Omit<ServerOptions, 'clock' | 'createCatalog'> {
  /** In place of the fixed list. */
  titles?: CatalogTitle[];
  settings?: NodeJS.ProcessEnv;
  clock?: TestClock;
  /** To start on a database that outlives this server. */
  database?: ScratchDatabase;
}

export type TestUser = ApiClient & { id: string; username: string };

export interface TestServer extends Server {
  origin: string;
  clock: TestClock;
  catalog: FallibleCatalog;
  mails: SignInMail[];
  pushes: LocalPushSender['messages'];
  anonymous: ApiClient;
  /** A new user with a session. The name is made up where none is given. */
  signUp(username?: string, fields?: Partial<UserRow>): Promise<TestUser>;
}

let madeUpNames = 0;

/** The real server in this process, on a free port and a scratch database. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { titles = FIXED_TITLES, clock = new TestClock() } = options;
  const database = options.database ?? (await createScratchDatabase());
  const mails: SignInMail[] = [];
  const push = new LocalPushSender();
  const config = readConfig({ LOG_LEVEL: 'error', ...database.settings, ...options.settings });
  const server = await createServer(config, {
    mailer: { delivery: 'mail', sendSignIn: async mail => void mails.push(mail) },
    push,
    loadCatalog: ({ db }) => storeTitles(db, titles),
    createCatalog: db => new FallibleCatalog(db),
    ...options,
    clock,
  });
  const origin = await server.app.listen({ port: 0, host: '127.0.0.1' });
  return {
    ...server,
    origin,
    clock,
    mails,
    catalog: server.services.catalog as FallibleCatalog,
    pushes: push.messages,
    anonymous: new ApiClient(origin),
    async signUp(username = `user${++madeUpNames}`, fields = {}) {
      const email = `${username.toLowerCase()}@example.org`;
      const [user] = await server.services.db
        .insert(users)
        .values({ email, username, region: 'UK', createdAt: clock.now(), ...fields })
        .returning();
      const token = await openSession(server.services, user!.id);
      return Object.assign(new ApiClient(origin, token, () => clock.now()), {
        id: user!.id,
        username,
      });
    },
    async close() {
      await server.close();
      if (!options.database) await database.remove();
    },
  };
}
