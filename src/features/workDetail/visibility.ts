import type { WorkStatus, WorkSummary } from '../../services/api/generated';

const SELLER_ONLY_STATUSES: WorkStatus[] = ['draft', 'withdrawn', 'hidden'];

export function isWorkPublic(work: WorkSummary): boolean {
  return !SELLER_ONLY_STATUSES.includes(work.status);
}
