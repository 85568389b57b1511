import type { Title } from '../catalog';

/** One thing that a question asks for. */
export interface Wish {
  kind: 'genre' | 'length' | 'era' | 'creator' | 'like' | 'title' | 'topic' | 'services';
  label: string;
  /** Undefined where the title's record does not say, which satisfies neither it nor its negation. */
  test(title: Title): boolean | undefined;
  isNegated?: boolean;
  /** Where "not" before the label would read badly. */
  negatedLabel?: string;
  /** Words that only may be a topic. They are let go if no title mentions them. */
  guess?: string;
  /** For "like": the title to resemble. */
  models?: Title[];
  /** For "services": the ones named, where not the user's own. Offers are checked apart. */
  services?: string[];
}

export const keepsWishes = (title: Title, wishes: readonly Wish[]): boolean =>
  wishes.every(wish => wish.kind === 'services' || wish.test(title) === !wish.isNegated);

export function describeWish({ label, isNegated, negatedLabel }: Wish): string {
  const text = isNegated ? (negatedLabel ?? `not ${label}`) : label;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function eitherWish(a: Wish, b: Wish): Wish {
  return {
    ...a,
    label: `${a.label} or ${b.label}`,
    test: title => a.test(title) || b.test(title),
    models: a.models && [...a.models, ...(b.models ?? [])],
    services: a.services && b.services && [...a.services, ...b.services],
  };
}

export function rangeWish(
  kind: 'length' | 'era',
  label: string,
  valueOf: (title: Title) => number | null,
  [from, to]: [number, number],
): Wish {
  return {
    kind,
    label,
    test(title) {
      const value = valueOf(title);
      return value ? value >= from && value <= to : undefined;
    },
  };
}
