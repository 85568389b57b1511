import { Unzip, UnzipInflate, UnzipPassThrough } from 'fflate';
import { OperatorError } from '../../operator-error';

/** fflate keeps an entry's bytes until it is started, so the others are started on this. */
class Discard extends UnzipPassThrough {
  static override compression = UnzipInflate.compression;
}

/** The bytes of the file of this name, in whichever folder of a ZIP, as the ZIP streams by. */
export async function* readZipEntry(
  zip: AsyncIterable<Uint8Array>,
  name: string,
): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  let isWhole = false;
  const unzip = new Unzip(entry => {
    const isWanted = entry.name.split('/').at(-1) === name;
    entry.ondata = (error, bytes, isFinal) => {
      if (!isWanted) return;
      if (error) throw new OperatorError(`Cannot unpack ${name}: ${error.message}`);
      ready.push(bytes);
      isWhole = isFinal;
    };
    unzip.register(isWanted ? UnzipInflate : Discard);
    entry.start();
  });
  for await (const chunk of zip) {
    unzip.push(chunk);
    yield* ready.splice(0);
    if (isWhole) return;
  }
  throw new OperatorError(`The ZIP holds no whole ${name}`);
}
