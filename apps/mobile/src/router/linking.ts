import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { HOME_PATH } from '@/utils/links';
import { PAGES, type StackParams } from './routes';
import { TABS } from './Tabs';

const config: LinkingOptions<StackParams>['config'] = {
  path: HOME_PATH.slice(1),
  // Puts the tabs under a page that was opened by its link, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
    ...mapValues(PAGES, ({ path }) => path),
  },
};

/** Keeps a browser's address and history in step. Links from outside come through the link store. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  config,
  getInitialURL: () => null,
  subscribe: () => undefined,
};

/** Undefined for a path that names no page. */
export function stateOfPath(path: string | null): ReturnType<typeof getStateFromPath> {
  try {
    return path ? getStateFromPath(path, config) : undefined;
  } catch {
    // Broken percent-encoding.
    return undefined;
  }
}
