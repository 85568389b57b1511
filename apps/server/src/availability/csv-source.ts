import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { parse, type Info } from 'csv-parse';
import type { Clock } from '../clock';
import { OperatorError } from '../operator-error';
import { COLUMNS, findColumns, readOffer, type ColumnPlaces } from './csv-columns';
import type { AvailabilitySource, SourcedOffer } from './source';

const MAX_LINES_ABOVE_HEADER = 20;
const NO_HEADER = `no header names the columns ${COLUMNS.join(', ')}`;

/** The operator's own file, read as a stream. One faulty row refuses all of it. */
export class CsvAvailabilitySource implements AvailabilitySource {
  constructor(
    private readonly path: string,
    private readonly clock: Clock,
  ) {}

  async *read(): AsyncIterable<SourcedOffer> {
    const now = this.clock.now();
    let places: ColumnPlaces | undefined;
    let where = this.path;
    try {
      for await (const { record, info } of this.records()) {
        where = `${this.path}, line ${info.lines}`;
        const offer = places && readOffer(record, places, now);
        if (offer) yield offer;
        places ??= findColumns(record);
        where = this.path;
        if (!places && info.lines > MAX_LINES_ABOVE_HEADER) break;
      }
      if (!places) throw new OperatorError(NO_HEADER);
    } catch (error) {
      throw new OperatorError(`${where}: ${(error as Error).message}`);
    }
  }

  private records(): AsyncIterable<{ record: string[]; info: Info }> {
    const parser = parse({
      bom: true,
      delimiter: [',', ';', '\t'],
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
