import { type PagedQuery, usePagedQuery } from '../../hooks/usePagedQuery';
import { listWorks, type ListWorksData, type WorkSummary } from '../../services/api/generated';
import { listWorksQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

export function useWorkSearch(query: ListWorksData['query']): PagedQuery<WorkSummary> {
  return usePagedQuery({
    queryKey: listWorksQueryKey({ query }),
    fetchPage: (cursor, signal) => listWorks({ query: { ...query, cursor }, signal }),
  });
}
