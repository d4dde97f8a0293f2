import {
  hashKey,
  onlineManager,
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { hideToast, showToast } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { ApiError } from '@/services/apiError';

interface SaveMutationOptions<Result, Variables> {
  mutationFn(variables: Variables): Promise<Result>;
  /** Key prefixes of the queries that a successful save makes stale. */
  invalidates?: QueryKey[];
  successMessage?: string;
  /** False when the screen shows the error itself. */
  showsErrorToast?: boolean;
  onSuccess?(result: Result, variables: Variables): unknown;
  onError?(error: Error, variables: Variables): void;
}

/** A write to the server. Offline it fails at once instead of waiting for a connection. */
export function useSaveMutation<Result, Variables = void>({
  mutationFn,
  invalidates = [],
  successMessage,
  showsErrorToast = true,
  onSuccess,
  onError,
}: SaveMutationOptions<Result, Variables>) {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();

  const pendingVariablesHash = useRef<string | null>(null);

  const mutation = useMutation<Result, Error, Variables>({
    networkMode: 'always',
    mutationFn: (variables) => {
      if (!onlineManager.isOnline()) throw new ApiError('OFFLINE', 'The device is offline.');
      return mutationFn(variables);
    },
    // The previous attempt's error would otherwise outlast a retry that succeeds.
    onMutate: showsErrorToast ? hideToast : undefined,
    onSuccess: async (result, variables) => {
      if (successMessage) showToast({ message: successMessage, tone: 'success' });
      await onSuccess?.(result, variables);
      for (const queryKey of invalidates) void queryClient.invalidateQueries({ queryKey });
    },
    onError: (error, variables) => {
      if (showsErrorToast) showToast({ message: getErrorMessage(error), tone: 'danger' });
      onError?.(error, variables);
    },
    onSettled: () => {
      pendingVariablesHash.current = null;
    },
  });

  // `isPending` disables a button only on the next render, which a double tap can precede.
  const mutateOnce: typeof mutation.mutate = (...parameters) => {
    const variablesHash = hashKey([parameters[0]]);
    if (variablesHash === pendingVariablesHash.current) return;
    pendingVariablesHash.current = variablesHash;
    mutation.mutate(...parameters);
  };

  return { ...mutation, mutate: mutateOnce };
}
