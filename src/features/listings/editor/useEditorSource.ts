import { useRoute } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { consumeInputBackup, type InputBackup } from './inputBackup';
import { useIsSignedIn } from '../../../hooks/useSession';
import { getWork, type Region, type WorkDetail } from '../../../services/api/generated';
import { getCurrentUserOptions } from '../../../services/api/generated/@tanstack/react-query.gen';

export interface EditorSource {
  /** Undefined for a new work. */
  work: WorkDetail | undefined;
  userRegion: Region;
  backup: InputBackup | null;
}

/**
 * Loads the form's initial data once per visit. Saving a cached copy of the work would undo newer
 * changes, and a refetch must not replace the form while it is being filled in.
 */
export function useEditorSource(workId: string | undefined): UseQueryResult<EditorSource> {
  return useQuery({
    queryKey: ['editorSource', useRoute().key, workId],
    async queryFn({ client }) {
      const user = await client.ensureQueryData(getCurrentUserOptions());
      const work = workId ? (await getWork({ path: { id: workId } })).data : undefined;
      return { work, userRegion: user.region, backup: await consumeInputBackup(workId) };
    },
    enabled: useIsSignedIn(),
    // A new work needs only the cached account, so it can be started offline.
    networkMode: 'offlineFirst',
    staleTime: 'static',
    gcTime: 0,
  });
}
