export { refreshQueries } from '@/store/queryClient';
export type { QueryOptions } from './shared';
export * from './useApiMutation';
export * from './useApiQuery';
export * from './usePagedQuery';
