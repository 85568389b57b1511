import { SettingsPage } from '@/pages/Settings';
import { TitleDetailPage } from '@/pages/TitleDetail';
import type { AreaRoutes } from '../areaRoutes';

export type GeneralParams = {
  Title: { titleId: string };
  Settings: undefined;
};

export const generalRoutes: AreaRoutes<GeneralParams> = {
  Title: { page: TitleDetailPage, path: 'title/:titleId', title: 'Title' },
  Settings: { page: SettingsPage, path: 'settings', title: 'Settings' },
};
