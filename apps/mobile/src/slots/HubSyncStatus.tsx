export { SyncBanner as HubSyncStatus } from '@/components/sync';
