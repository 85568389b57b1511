import * as core from '@twinpicks/core';

/** Every endpoint that core declares, found by the `Api` ending of its group's name. */
export const ALL_ENDPOINTS: core.Endpoint[] = Object.entries(core)
  .filter(([name]) => name.endsWith('Api'))
  .flatMap(([, group]) => Object.values(group as Record<string, core.Endpoint>));
