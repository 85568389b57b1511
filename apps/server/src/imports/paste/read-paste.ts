import type { Matcher, MatchQuery } from '../matching';
import type { PastedLine, PasteOptions } from './pasted-line';

/** Reads one line each time it is asked, so the caller can yield between lines. */
export function* readPaste(
  text: string,
  matcher: Matcher,
  { mediaType }: PasteOptions,
): Generator<PastedLine> {
  for (const [at, source] of text.split(/\r\n|\r|\n/).entries()) {
    const name = source.trim();
    if (!name) continue;
    const year = /\((\d{4})\)$/.exec(name);
    const query: MatchQuery = {
      names: [name.slice(0, year?.index)],
      year: year && Number(year[1]),
      mediaType,
      isTypeCertain: false,
      origin: 'typed',
    };
    const match = matcher.match(query);
    yield { kind: 'title', line: at + 1, source, match, query, state: null, rating: null };
  }
}
