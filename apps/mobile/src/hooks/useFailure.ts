import { ApiError, errorMessage } from '@/services/api';
import { recheckConnectivity } from '@/services/connectivity';
import { useIsOnline } from './useIsOnline';

interface Failure {
  isOffline: boolean;
  message: string;
  retry: () => void;
}

export function useFailure(error: unknown, onRetry: () => unknown): Failure {
  const isOnline = useIsOnline();
  return {
    isOffline: !isOnline && error instanceof ApiError && error.kind !== 'http',
    message: errorMessage(error),
    retry: () => {
      if (!isOnline) recheckConnectivity();
      onRetry();
    },
  };
}
