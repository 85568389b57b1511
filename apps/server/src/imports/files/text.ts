import chardet from 'chardet';
import iconv from 'iconv-lite';
import { UnreadableUpload } from './refusal';

const SAMPLE_LENGTH = 4096;
const MOST_CONTROL_SHARE = 0.02;

/** A stray control character costs nothing, but a picture or a PDF is full of them. */
export function requireText(text: string, what: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const controls = sample.match(/[^\P{Cc}\t-\r\x80-\x9f]/gu)?.length ?? 0;
  if (controls > 1 + sample.length * MOST_CONTROL_SHARE || sample.startsWith('%PDF-')) {
    throw new UnreadableUpload(`${what} is binary, not text. Import a CSV file or a ZIP of them.`);
  }
  return text;
}

export function decodeText(bytes: Uint8Array): string {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const encoding = chardet.detect(buffer) ?? '';
  if (!iconv.encodingExists(encoding)) {
    throw new UnreadableUpload(
      'The file is binary, or text in an unknown encoding. Save it as UTF-8.',
    );
  }
  return requireText(iconv.decode(buffer, encoding), 'The file');
}
