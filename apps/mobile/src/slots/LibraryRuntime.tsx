import type { FC } from 'react';

/** Mounted once for each signed-in account, outside any screen. */
export const LibraryRuntime: FC = () => null;
