import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useRef } from 'react';

import { useSnackbar } from '../context/SnackbarContext';
import { getErrorMessage } from '../services/api/errors';

interface ApiMutationOptions<Data, MutationError, Variables> extends UseMutationOptions<
  Data,
  MutationError,
  Variables
> {
  successMessage?: string;
  /** Returns true if it showed the error itself, for example under a field. */
  handleError?(error: MutationError): boolean;
}

/** useMutation that reports its result in a snackbar and ignores a second call while pending. */
export function useApiMutation<Data, MutationError, Variables>({
  successMessage,
  handleError,
  ...options
}: ApiMutationOptions<Data, MutationError, Variables>): UseMutationResult<
  Data,
  MutationError,
  Variables
> {
  const showSnackbar = useSnackbar();
  // A ref, because two taps can arrive before `isPending` has rendered.
  const isRunning = useRef(false);
  const mutation = useMutation({
    ...options,
    onSuccess(...parameters) {
      if (successMessage) {
        showSnackbar(successMessage);
      }
      return options.onSuccess?.(...parameters);
    },
    onError(error, ...parameters) {
      if (!isCancel(error) && !handleError?.(error)) {
        showSnackbar(getErrorMessage(error));
      }
      return options.onError?.(error, ...parameters);
    },
    onSettled(...parameters) {
      isRunning.current = false;
      return options.onSettled?.(...parameters);
    },
  });
  return {
    ...mutation,
    mutate(...parameters) {
      if (!isRunning.current) {
        isRunning.current = true;
        mutation.mutate(...parameters);
      }
    },
  };
}
