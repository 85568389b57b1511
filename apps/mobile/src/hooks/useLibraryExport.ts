import { importsApi } from '@twinpicks/core';
import { useState } from 'react';
import { LONG_CALL_MS } from '@/constants';
import { callApi, errorMessage } from '@/services/api';
import { shareCsv } from '@/services/files';
import { waitUntilSent } from '@/store/library';
import { toast } from '@/store/overlays';

export function useLibraryExport(): { exportLibrary: () => Promise<void>; isExporting: boolean } {
  const [isExporting, setIsExporting] = useState(false);
  const exportLibrary = async (): Promise<void> => {
    setIsExporting(true);
    try {
      const isComplete = await waitUntilSent();
      const { fileName, text } = await callApi(importsApi.export, {}, { timeoutMs: LONG_CALL_MS });
      await shareCsv(fileName, text);
      if (!isComplete)
        toast('Edits that have not synced yet are not in this file.', { isError: true });
    } catch (error) {
      toast(errorMessage(error), { isError: true });
    }
    setIsExporting(false);
  };
  return { exportLibrary, isExporting };
}
