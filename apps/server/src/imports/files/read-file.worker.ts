import { parentPort, workerData } from 'node:worker_threads';
import { packFile, type FileUpload } from './pack-file';

parentPort!.postMessage(packFile(workerData as FileUpload));
