import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ both sit one level below the server's folder.
const serverRoot = fileURLToPath(new URL('..', import.meta.url));

export const migrationsFolder = join(serverRoot, 'migrations');
export const starterCatalogFolder = join(serverRoot, 'starter');
export const webBuildFolder = join(serverRoot, '../mobile/dist/web');

/** The build bundles `main.ts` and each `<name>.worker.ts` to a file of its own. */
export const bundlePath = (name: 'main' | `${string}.worker`): string =>
  join(serverRoot, 'dist', `${name}.js`);
