/** The largest file, CSV or ZIP. */
export const MAX_IMPORT_BYTES = 5 * 2 ** 20;
/** What the CSV files of one ZIP may inflate to. */
export const MAX_INFLATED_BYTES = 40 * 2 ** 20;
export const MAX_IMPORT_RECORDS = 200_000;
export const MAX_PASTE_LENGTH = 500_000;
export const MAX_PASTE_LINES = 20_000;
/** A longer name is cut, and so is a row's source text. */
export const MAX_IMPORT_NAME_LENGTH = 300;
/** How many of its source records a row quotes. Its `lines` holds them all. */
export const MAX_ROW_SOURCES = 12;
