import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { HttpError } from '../../http/errors';
import { bundlePath } from '../../paths';
import { isZip } from './archive';
import { packFile, type FileUpload, type PackedFile } from './pack-file';
import { UnreadableUpload } from './refusal';

/** Below this, reading takes less time than starting a thread. A ZIP's size says too little. */
const MOST_BYTES_IN_PLACE = 24 * 1024;
const TIME_LIMIT_MS = 40_000;
const WORKERS = 2;
const MOST_WAITING = 20;

type Result = ReturnType<typeof packFile>;

async function readInWorker(upload: FileUpload): Promise<Result> {
  const worker = new Worker(bundlePath('read-file.worker'), {
    workerData: upload,
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 700 },
  });
  try {
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
    return result as Result;
  } catch (error) {
    const { code } = error as { code?: string };
    if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { refusal: 'The file is too large to read. Split it up and import the parts.' };
  } finally {
    await worker.terminate();
  }
}

/** Reads uploads, the larger ones in threads, a few at a time. */
export class FileReaders {
  private running = 0;
  private readonly waiting: (() => void)[] = [];

  async read(upload: FileUpload): Promise<PackedFile> {
    const isSmall = upload.bytes.length <= MOST_BYTES_IN_PLACE && !isZip(upload.bytes);
    const result = isSmall ? packFile(upload) : await this.inTurn(() => readInWorker(upload));
    if ('refusal' in result) throw new UnreadableUpload(result.refusal);
    return result;
  }

  private async inTurn(work: () => Promise<Result>): Promise<Result> {
    if (this.waiting.length >= MOST_WAITING) {
      throw new HttpError(429, 'rate_limited', 'Many files are being read. Try again shortly.', 5);
    }
    if (this.running < WORKERS) this.running++;
    else await new Promise<void>(resume => this.waiting.push(resume));
    try {
      return await work();
    } finally {
      const next = this.waiting.shift();
      if (next) next();
      else this.running--;
    }
  }
}
