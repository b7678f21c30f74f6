import type { WorkDetail } from '../../services/api/generated';

export function PurchaseBar(_props: { work: WorkDetail }): null {
  return null;
}
