import {
  formatCount,
  MAX_PASTE_LENGTH,
  MAX_PASTE_LINES,
  type EndpointRequest,
  type importsApi,
} from '@twinpicks/core';
import { count, eq, sql } from 'drizzle-orm';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { PLAIN_GROUP, tidyText } from './draft';
import type { FileReaders } from './files';
import type { PackedFile } from './files/pack-file';
import { UnreadableUpload } from './files/refusal';
import { requireText } from './files/text';
import { refusedNow } from './import-store';
import { LARGE_UPLOAD_BYTES, LARGE_UPLOADS, MOST_IMPORTS_KEPT, MOST_RECORDS_KEPT } from './limits';
import { pack } from './packing';
import { NO_COUNTS } from './review/counts';
import { importParts, imports, type StoredImport } from './tables';

type Upload = EndpointRequest<typeof importsApi.create>;

/** Its lines are read while matching, since the catalogue chooses among their readings. */
function packPaste({ query, bytes }: Upload): PackedFile {
  const text = requireText(new TextDecoder().decode(bytes), 'The paste');
  const tooLong = (limit: string): UnreadableUpload =>
    new UnreadableUpload(`The text is too long: the limit is ${limit}. Paste it in parts.`);
  if (text.length > MAX_PASTE_LENGTH) throw tooLong(`${formatCount(MAX_PASTE_LENGTH)} characters`);
  const records = text.split(/[\r\n]+/).filter(line => line.trim()).length;
  if (records > MAX_PASTE_LINES) throw tooLong(`${formatCount(MAX_PASTE_LINES)} lines`);
  if (!records) throw new UnreadableUpload('The text is empty. Paste one title a line.');
  const plain = { ...PLAIN_GROUP, records: 0, state: query.state ?? 'watched' };
  return {
    format: 'Pasted text',
    mediaType: query.mediaType,
    records,
    assumptions: { states: [plain], ratingScale: null, dates: null },
    dateOrder: null,
    lists: [],
    files: [],
    parts: [pack(text.replaceAll('\0', ' '))],
  };
}

async function readUpload(readers: FileReaders, upload: Upload): Promise<PackedFile> {
  const { kind, fileName = '', mediaType, state } = upload.query;
  try {
    if (kind === 'paste') return packPaste(upload);
    return await readers.read({ bytes: upload.bytes, file: { path: fileName, mediaType, state } });
  } catch (error) {
    throw error instanceof UnreadableUpload
      ? new HttpError(422, 'unreadable', error.message)
      : error;
  }
}

/** Stores what the import uses of an upload, ready for matching. The upload itself is not kept. */
export async function createImport(
  { db, clock, limiter }: Services,
  readers: FileReaders,
  userId: string,
  upload: Upload,
): Promise<StoredImport> {
  if (upload.bytes.length > LARGE_UPLOAD_BYTES) await limiter.spend(LARGE_UPLOADS, userId);
  const { parts, ...contents } = await readUpload(readers, upload);
  const { kind, fileName } = upload.query;
  return db.transaction(async tx => {
    const [kept] = await tx
      .select({ imports: count(), records: sql<number>`coalesce(sum(${imports.records}), 0)::int` })
      .from(imports)
      .where(eq(imports.userId, userId));
    if (
      kept!.imports >= MOST_IMPORTS_KEPT ||
      kept!.records + contents.records > MOST_RECORDS_KEPT
    ) {
      const limit = `${formatCount(MOST_IMPORTS_KEPT)} imports with ${formatCount(MOST_RECORDS_KEPT)} records in all`;
      throw refusedNow(
        'too_many_imports',
        `You can keep ${limit}. Discard a past import first; its marks stay.`,
      );
    }
    const now = clock.now();
    const [created] = await tx
      .insert(imports)
      .values({
        ...contents,
        userId,
        kind,
        fileName: fileName ? tidyText(fileName) : null,
        status: 'parsing',
        counts: NO_COUNTS,
        workedAt: now,
        createdAt: now,
      })
      .returning();
    await tx
      .insert(importParts)
      .values(parts.map((packed, position) => ({ importId: created!.id, position, packed })));
    return created!;
  });
}
