import { ImportPage } from '@/pages/Import';
import { ImportPastePage } from '@/pages/ImportPaste';
import { ImportReviewPage } from '@/pages/ImportReview';
import type { AreaRoutes } from '../areaRoutes';

export type ImportsParams = {
  Import: undefined;
  ImportPaste: undefined;
  ImportReview: { importId: string };
};

export const importsRoutes: AreaRoutes<ImportsParams> = {
  Import: { page: ImportPage, path: 'import', title: 'Import' },
  ImportPaste: { page: ImportPastePage, path: 'import/paste', title: 'Paste a list' },
  ImportReview: { page: ImportReviewPage, path: 'import/:importId', title: 'Review import' },
};
