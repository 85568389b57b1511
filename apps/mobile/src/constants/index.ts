export * from './tokens';

/** For calls that pass over a whole library, such as saving an import. */
export const LONG_CALL_MS = 90_000;
