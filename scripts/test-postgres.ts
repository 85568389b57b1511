import { LocalPostgres } from '../apps/server/src/testing/local-postgres';
import { announce, runTool } from './shell';

if (!process.env.TEST_DATABASE_URL) {
  announce('Starting a throwaway PostgreSQL (TEST_DATABASE_URL names another)');
  const postgres = await LocalPostgres.create();
  process.on('exit', () => postgres.remove()).on('SIGINT', () => process.exit(130));
  process.env.TEST_DATABASE_URL = postgres.url;
}
runTool(['vitest', 'run', '--project', 'server']);
