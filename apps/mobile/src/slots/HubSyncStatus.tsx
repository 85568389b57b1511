import type { FC } from 'react';

/** On the Hub: edits that wait, and edits that were refused. */
export const HubSyncStatus: FC = () => null;
