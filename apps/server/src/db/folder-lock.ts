import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../operator-error';

export class FolderInUseError extends OperatorError {}

function openLockFile(folder: string): number {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return openSync(join(folder, 'lock'), 'a+');
  } catch (error) {
    throw new OperatorError(`Bad setting DATA_DIR: ${(error as Error).message}`);
  }
}

/**
 * Two processes in one embedded database silently lose commits. The lock is the kernel's, so it
 * ends with the process however that ends. Returns the function that frees it.
 */
export function lockFolder(folder: string): () => void {
  const descriptor = openLockFile(folder);
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new FolderInUseError(
      `DATA_DIR ${folder} is in use by another server. Stop that one, or choose another folder.`,
    );
  }
  return () => closeSync(descriptor);
}
