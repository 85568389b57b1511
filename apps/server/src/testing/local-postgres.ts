import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './process';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function programPath(name: string): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return (
    versions.map(version => join(DEBIAN_VERSIONS, version, 'bin', name)).find(existsSync) ?? name
  );
}

/** PostgreSQL will not run as root. */
function accountToRunAs(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']).toString());
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway PostgreSQL on loopback, from the programs that are installed here. */
export class LocalPostgres {
  private readonly folder = mkdtempSync(join(tmpdir(), 'twinpicks-postgres-'));
  private readonly account = accountToRunAs();

  private constructor(private readonly port: number) {}

  static async create(): Promise<LocalPostgres> {
    const postgres = new LocalPostgres(await freePort());
    if (postgres.account) chownSync(postgres.folder, postgres.account.uid, postgres.account.gid);
    postgres.run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
    postgres.start();
    return postgres;
  }

  get url(): string {
    return `postgres://postgres@127.0.0.1:${this.port}/postgres`;
  }

  start(): void {
    const settings = `-h 127.0.0.1 -p ${this.port} -k ${this.folder} -N 300`;
    this.run('pg_ctl', 'start', '--wait', '--log=log', '-o', settings);
  }

  /** As in a crash: no checkpoint, and every connection is cut. */
  halt(): void {
    this.run('pg_ctl', 'stop', '--mode=immediate');
  }

  remove(): void {
    if (existsSync(join(this.folder, 'data/postmaster.pid'))) this.halt();
    rmSync(this.folder, { recursive: true, force: true });
  }

  private run(program: string, ...args: string[]): void {
    execFileSync(programPath(program), ['-D', 'data', ...args], {
      ...this.account,
      cwd: this.folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
}
