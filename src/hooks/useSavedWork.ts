import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';

import { useRequireAccount } from './useRequireAccount';
import { useIsSignedIn } from './useSession';
import { useSnackbar } from '../context/SnackbarContext';
import { getErrorMessage } from '../services/api/errors';
import { saveWork, unsaveWork } from '../services/api/generated';
import { getSavedWorkIdsOptions } from '../services/api/generated/@tanstack/react-query.gen';
import { invalidateTags } from '../services/query/invalidation';

const MUTATION_KEY = ['savedWork'];

interface SaveChange {
  id: string;
  isSaved: boolean;
}

/** Updates the heart before the server answers, and reverts it if the request fails. */
export function useSavedWork(workId: string): { isSaved: boolean; toggleSaved(): void } {
  const queryClient = useQueryClient();
  const requireAccount = useRequireAccount();
  const showSnackbar = useSnackbar();
  const isSignedIn = useIsSignedIn();
  const savedIdsOptions = getSavedWorkIdsOptions();
  const { data: isSaved = false } = useQuery({
    ...savedIdsOptions,
    enabled: isSignedIn,
    select: ({ workIds }) => workIds.includes(workId),
  });

  function applyChange(change: SaveChange): void {
    queryClient.setQueryData(savedIdsOptions.queryKey, (saved) => {
      const otherIds = saved?.workIds.filter((id) => id !== change.id) ?? [];
      return { workIds: change.isSaved ? [...otherIds, change.id] : otherIds };
    });
  }

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // One scope sends quick successive taps in order.
    scope: { id: 'savedWork' },
    meta: { updatesCache: true },
    mutationFn: (change: SaveChange) =>
      (change.isSaved ? saveWork : unsaveWork)({ path: { id: change.id } }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: savedIdsOptions.queryKey });
      applyChange(change);
    },
    onError(error, change) {
      applyChange({ ...change, isSaved: !change.isSaved });
      showSnackbar(getErrorMessage(error));
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1) {
        invalidateTags(queryClient, ['savedWorks', 'activity']);
      }
    },
  });

  function toggleSaved(): void {
    requireAccount({ action: 'save' }, () => {
      void Haptics.selectionAsync();
      mutate({ id: workId, isSaved: !isSaved });
    });
  }

  return { isSaved, toggleSaved };
}
