import { MAX_IMPORT_BYTES } from '@twinpicks/core';
import { useState } from 'react';
import { useStartImport } from '@/hooks/useStartImport';
import { errorMessage } from '@/services/api';
import { pickFile } from '@/services/files';
import { useMediaType } from '@/store/mediaType';

export const MAX_MEGABYTES = MAX_IMPORT_BYTES / 2 ** 20;

interface FileImport {
  choose: () => Promise<void>;
  isUploading: boolean;
  problem: string | null;
}

export function useFileImport(): FileImport {
  const mediaType = useMediaType();
  const start = useStartImport();
  const [problem, setProblem] = useState<string | null>(null);

  const choose = async (): Promise<void> => {
    setProblem(null);
    const file = await pickFile(MAX_IMPORT_BYTES).catch(() =>
      setProblem('That file could not be opened. Save it to this device, then choose it again.'),
    );
    if (!file) return;
    const { name: fileName, bytes } = file;
    if (!bytes)
      return setProblem(`${fileName} is over ${MAX_MEGABYTES} MB. Split it, and import each part.`);
    start.mutate(
      { query: { kind: 'csv', mediaType, fileName }, bytes },
      { onError: error => setProblem(errorMessage(error)) },
    );
  };
  return { choose, isUploading: start.isPending, problem };
}
