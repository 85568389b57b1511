import { isAscii } from 'node:buffer';
import { StringDecoder } from 'node:string_decoder';

/** Several times Wikidata's largest entity. */
const MAX_LINE_LENGTH = 32 * 2 ** 20;
/** Stands in for a longer line. No format reads it as a record. */
const OVERLONG_LINE = '\0';

/** The lines of UTF-8 text, a chunk's worth at a time, trimmed and without the empty ones. */
export async function* splitLines(
  chunks: AsyncIterable<Uint8Array>,
  maxLength = MAX_LINE_LENGTH,
): AsyncGenerator<string[]> {
  const decoder = new StringDecoder();
  const tidy = (lines: string[]): string[] =>
    lines.map(line => (line.length > maxLength ? OVERLONG_LINE : line.trim())).filter(Boolean);
  // The large dumps escape every other character, and Latin-1 is the quicker to decode.
  const decode = ({ buffer, byteOffset, length }: Uint8Array): string => {
    const bytes = Buffer.from(buffer, byteOffset, length);
    return length && isAscii(bytes)
      ? decoder.end() + bytes.toString('latin1')
      : decoder.write(bytes);
  };
  let open = '';
  for await (const chunk of chunks) {
    const lines = decode(chunk).split('\n');
    lines[0] = open.length > maxLength ? open : open + lines[0];
    open = lines.pop()!;
    if (lines.length) yield tidy(lines);
  }
  yield tidy([open + decoder.end()]);
}

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
