import type { WorkDetail } from '../../services/api/generated';

export function OwnerActionBar(_props: { work: WorkDetail }): null {
  return null;
}
