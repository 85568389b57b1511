import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { parse, type Info, type Options } from 'csv-parse';
import type { Clock } from '../clock';
import { OperatorError } from '../operator-error';
import { COLUMNS, findColumns, readOffer, type ColumnPlaces } from './csv-columns';
import type { AvailabilitySource, SourcedOffer } from './source';

// csv-parse's own `delimiter_auto` throws on any letter outside ASCII.
const DELIMITERS = [',', ';', '\t'];
const MAX_ROWS_ABOVE_HEADER = 20;

function atLine<Result>({ lines }: Info, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw new OperatorError(`line ${lines}: ${(error as Error).message}`);
  }
}

/** The operator's own file, read as a stream. One faulty row refuses all of it. */
export class CsvAvailabilitySource implements AvailabilitySource {
  constructor(
    private readonly path: string,
    private readonly clock: Clock,
  ) {}

  async *read(): AsyncIterable<SourcedOffer> {
    const now = this.clock.now();
    let places: ColumnPlaces | undefined;
    try {
      for await (const { record, info } of this.records({ delimiter: await this.delimiter() })) {
        const offer = atLine(info, () => places && readOffer(record, places, now));
        if (offer) yield offer;
        places ??= findColumns(record);
      }
    } catch (error) {
      throw new OperatorError(`${this.path}: ${(error as Error).message}`);
    }
  }

  /** The one that splits a line into the header. Quotes are ignored, as a wrong one misreads them. */
  private async delimiter(): Promise<string> {
    for (const delimiter of DELIMITERS) {
      const rows = this.records({ delimiter, quote: false });
      for await (const { record, info } of rows) {
        if (atLine(info, () => findColumns(record))) return delimiter;
        if (info.records > MAX_ROWS_ABOVE_HEADER) break;
      }
    }
    throw new OperatorError(`no header names the columns ${COLUMNS.join(', ')}`);
  }

  private records(options: Options): AsyncIterable<{ record: string[]; info: Info }> {
    const parser = parse({
      ...options,
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      info: true,
      max_record_size: 100_000,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    });
    // A fault in either stream reaches the reader of the parser.
    return pipeline(createReadStream(this.path), parser, () => undefined);
  }
}
