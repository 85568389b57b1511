import { profileEditSchema, type Region } from '@twinpicks/core';

/** Undefined where the device names no zone that the server would take. */
export function deviceTimeZone(): string | undefined {
  return profileEditSchema.shape.timeZone.safeParse(
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  ).data;
}

/** Only a first choice for the form. */
export function likelyRegion(): Region {
  return deviceTimeZone()?.startsWith('Europe/') ? 'UK' : 'US';
}
