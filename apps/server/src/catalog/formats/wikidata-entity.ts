import { z } from 'zod';
import { parseJson } from '../load/lines';

/** Older dumps write an empty map as an empty list. */
const mapOf = <Value extends z.ZodType>(value: Value): z.ZodType<Record<string, z.output<Value>>> =>
  z.preprocess(map => (Array.isArray(map) ? {} : (map ?? {})), z.record(z.string(), value));

const term = z.object({ value: z.string() });

const entitySchema = z.object({
  id: z.string().regex(/^[A-Z]\d+$/),
  labels: mapOf(term),
  descriptions: mapOf(term),
  aliases: mapOf(z.array(term)),
  // Only the few statements that are used are checked.
  claims: mapOf(z.unknown()),
  sitelinks: mapOf(z.unknown()),
});
export type Entity = z.output<typeof entitySchema>;

/** A "novalue" or "somevalue" snak has no `datavalue`. */
const statementsSchema = z.array(
  z.object({
    rank: z.string(),
    mainsnak: z.object({ datavalue: z.object({ value: z.unknown() }).optional() }),
  }),
);

/** A dump is one JSON array, with an entity and a comma on each line. */
export const parseEntity = (line: string): Entity | undefined =>
  entitySchema.safeParse(parseJson(line.endsWith(',') ? line.slice(0, -1) : line)).data;

/** A property's values of this shape: never deprecated ones, and preferred ones first. */
export function valuesOf<Value>(
  entity: Entity,
  property: string,
  shape: z.ZodType<Value>,
): Value[] {
  const statements = statementsSchema.safeParse(entity.claims[property] ?? []).data ?? [];
  return ['preferred', 'normal']
    .flatMap(rank => statements.filter(statement => statement.rank === rank))
    .flatMap(({ mainsnak }) => shape.safeParse(mainsnak.datavalue?.value).data ?? []);
}

// The format allows any number to be written as text. Older dumps have no `id` in a value.
export const itemNumber = z.union([
  z.object({ 'numeric-id': z.coerce.number().int() }).transform(item => item['numeric-id']),
  z.object({ id: z.string().regex(/^Q\d+$/) }).transform(item => Number(item.id.slice(1))),
]);
export const text = z.string();
export const monolingualText = z.object({ text }).transform(value => value.text);
export const quantity = z.object({ amount: z.coerce.number().positive(), unit: text });

/** Precision 9 is a year; less is a decade or a century. */
export const year = z
  .object({ time: text.regex(/^[+-]0*\d{1,4}(-|$)/), precision: z.coerce.number().min(9) })
  .transform(({ time }) => Number.parseInt(time, 10));

/** "mul" is the label for every language that has none of its own. */
export const englishLabel = ({ labels }: Entity): string | undefined =>
  (labels.en ?? labels.mul ?? labels['en-gb'] ?? labels['en-us'])?.value;

export const anyLabel = (entity: Entity): string | undefined =>
  englishLabel(entity) ?? Object.values(entity.labels)[0]?.value;
