import { ImportPage } from '@/pages/Import';
import type { AreaRoutes } from '../areaRoutes';

export type ImportsParams = {
  Import: undefined;
};

export const importsRoutes: AreaRoutes<ImportsParams> = {
  Import: { page: ImportPage, path: 'import', title: 'Import' },
};
