import type { ReactElement } from 'react';
import { useLibraryExport } from '@/hooks/useLibraryExport';
import { ListRow } from '../layout/ListRow';

export function ExportRow(): ReactElement {
  const { exportLibrary, isExporting } = useLibraryExport();
  return (
    <ListRow
      icon="share-outline"
      title="Export your library"
      subtitle={isExporting ? 'Writing the file…' : 'A CSV file that imports back'}
      isDisabled={isExporting}
      onPress={() => void exportLibrary()}
    />
  );
}
