import pg from 'pg';

const MOST_STATEMENTS = 500;
const LONGEST_STATEMENT = 4000;

const names = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (text.length > LONGEST_STATEMENT) return undefined;
  if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `statement_${names.size}`);
  return names.get(text);
}

/** Names each query that has values, so that a connection parses and plans it only once. */
export class PreparingClient extends pg.Client {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- It passes on pg's many overloads.
  override query(config: any, values?: any, callback?: any): any {
    const isUnnamed = typeof config === 'object' && !config.name && values?.length;
    return super.query(
      isUnnamed ? { ...config, name: nameOf(config.text) } : config,
      values,
      callback,
    );
  }
}
