const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii'.split(' ');
const SPELLED = 'one two three four five six seven eight nine ten eleven twelve thirteen'.split(
  ' ',
);

/** From each way to write a small number to all of them, digits first. */
export const NUMERALS: ReadonlyMap<string, readonly string[]> = new Map(
  ROMAN.flatMap((roman, at) => {
    const forms = [`${at + 1}`, roman, SPELLED[at]!];
    return forms.map(form => [form, forms] as const);
  }),
);
