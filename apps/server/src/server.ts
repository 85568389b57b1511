import { loadConfiguredCatalog } from './catalog';
import type { Config } from './config';
import { features as allFeatures } from './features';
import { buildApp, type HttpApp } from './http/app';
import { closeApp } from './http/close-app';
import { openServices, type Adapters } from './open-services';
import type { Feature, Services } from './services';

export interface ServerOptions extends Adapters {
  /** Replaces features by name, to give one another adapter. */
  features?: Partial<Record<keyof typeof allFeatures, Feature>>;
  loadCatalog?(services: Services): Promise<void>;
}

export interface Server extends HttpApp {
  services: Services;
  /** Finishes the requests and jobs under way, then closes the database. */
  close(): Promise<void>;
}

/** A server that is ready to listen. */
export async function createServer(config: Config, options: ServerOptions = {}): Promise<Server> {
  const { services, close: closeDatabase } = await openServices(config, options);
  const features: Feature[] = Object.values({ ...allFeatures, ...options.features });
  const closers: (() => Promise<void> | void)[] = [closeDatabase];
  const close = async (): Promise<void> => {
    while (closers.length) await closers.pop()!();
  };
  try {
    await (options.loadCatalog ?? loadConfiguredCatalog)(services);
    await services.catalog.refresh();
    for (const feature of features) {
      feature.jobs?.(services);
      const stop = await feature.start?.(services);
      if (stop) closers.push(stop);
    }
    await services.jobs.start();
    closers.push(() => services.jobs.stop());
    const http = await buildApp(services, features);
    closers.push(() => closeApp(http.app));
    return { ...http, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
