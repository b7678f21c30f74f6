import type { WorkDetail } from '../../services/api/generated';

export function OfferBar(_props: { work: WorkDetail }): null {
  return null;
}
